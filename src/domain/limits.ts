/** Maximum lengths in characters, as `countCharacters` counts them. */
export const MAX_TEXT_LENGTH = {
  name: 40,
  procedureTitle: 80,
  description: 500,
  label: 24,
  stepTitle: 80,
  stepBody: 2000,
  highlightNote: 300,
  questionText: 300,
  optionText: 300,
} as const;

export const MAX_LABEL_COUNT = 10;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 6;
export const MAX_STEP_MEDIA_COUNT = 10;
export const MAX_MEDIA_FILE_BYTES = 1024 ** 3;
