export const MARKET_REFUSALS = {
  unknown_instrument: [404, "No share or fund has the code {{code}}"],
  favourites_full: [422, "You can have up to 100 favourites; remove one first"],
  threshold_invalid: [422, "Enter a percentage from 0.1 to 50, with one decimal at most"],
  jump_too_far: [422, "The demo cannot go further ahead"],
  file_refused: [422, "Line {{line}}: {{cause}}"],
  market_change_refused: [422, "Nothing was changed: {{cause}}"],
} as const;
