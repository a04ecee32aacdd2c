import { enterText } from './user-actions.ts';

/** Fills the required fields of the open Plan Form. `overrides` maps a label to its text. */
export async function fillPlanForm(overrides = {}) {
  const textsByLabel = {
    'Start chainage': 'K12+350',
    'End chainage': 'K13+000',
    'Work content': 'Replace sleepers',
    Headcount: '8',
    ...overrides,
  };
  for (const [label, text] of Object.entries(textsByLabel)) {
    await enterText(label, text);
  }
}
