import { expect, test } from 'vitest';

import { expandSpeechText } from './speech-text.ts';

test.each([
  ['Stop at K12+350.', 'Stop at kilometre 12 plus 350.'],
  ['k12 + 050', 'kilometre 12 plus 50'],
  ['DK12+350.25', 'kilometre 12 plus 350.25'],
  ['Stop at 12+350', 'Stop at kilometre 12 plus 350'],
  ['up track 12+350', 'up track kilometre 12 plus 350'],
  ['km 12+350', 'kilometre 12 plus 350'],
  ['Ｋ１２＋３５０', 'kilometre 12 plus 350'],
  ['K9+800–K10+200', 'kilometre 9 plus 800 to kilometre 10 plus 200'],
  ['K9+800 - 10+200', 'kilometre 9 plus 800 to kilometre 10 plus 200'],
  ['25 km/h', '25 kilometres per hour'],
  ['25KM/H', '25 kilometres per hour'],
  ['2 km, then 200 m', '2 kilometres, then 200 metres'],
  ['Wait 10 min', 'Wait 10 minutes'],
  ['12‰', '12 per mille'],
  ['3 men and 2 machines', '3 men and 2 machines'],
])('"%s" is spoken as "%s"', (text, expected) => {
  expect(expandSpeechText(text)).toBe(expected);
});
