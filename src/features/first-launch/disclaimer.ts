export const DISCLAIMER =
  'Planner only records what you enter. It does not sell, supply or recommend any substance, is not a medical device and gives no medical advice. Talk to a clinician before you start, change or stop anything.';
