import { setImmediate as flushPromises } from 'node:timers/promises';

import { Announcer } from './announcer';

const order = { id: 'order', kind: 'order', speechText: 'Order' };
const alarm = { id: 'alarm', kind: 'alarm', speechText: 'Alarm' };

/** Adds `announcements` in turn to an announcer whose speech lasts until `finishSpeech`. */
async function startAnnouncements(...announcements) {
  const spokenTexts = [];
  let resolveSpeech;
  const announcer = new Announcer({
    soundPlayer: { playSound: async () => {} },
    haptics: { playPattern: () => {} },
    speech: {
      speakText: (text) =>
        new Promise((resolve) => {
          spokenTexts.push(text);
          resolveSpeech = resolve;
        }),
      stopSpeech: async () => resolveSpeech(),
    },
  });
  for (const announcement of announcements) {
    announcer.addAnnouncement(announcement);
    await flushPromises();
  }
  const finishSpeech = () => {
    resolveSpeech();
    return flushPromises();
  };
  return { announcer, spokenTexts, finishSpeech };
}

test('an alarm interrupts an order', async () => {
  const { spokenTexts } = await startAnnouncements(order, alarm);
  expect(spokenTexts).toEqual(['Order', 'Alarm']);
});

test('an order waits for an alarm', async () => {
  const { spokenTexts } = await startAnnouncements(alarm, order);
  expect(spokenTexts).toEqual(['Alarm']);
});

test('an interrupted order is spoken again after the alarm', async () => {
  const { spokenTexts, finishSpeech } = await startAnnouncements(order, alarm);
  await finishSpeech();
  expect(spokenTexts).toEqual(['Order', 'Alarm', 'Order']);
});

test('a cancelled announcement is not spoken', async () => {
  const { announcer, spokenTexts, finishSpeech } = await startAnnouncements(
    alarm,
    order
  );
  announcer.cancelAnnouncement('order');
  await finishSpeech();
  expect(spokenTexts).toEqual(['Alarm']);
});
