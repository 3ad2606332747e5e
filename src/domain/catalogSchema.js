import { array, boolean, number, object, string } from 'yup';

import { getCycleSec } from './breathing';
import { isLocalDate } from './localDate';
import { MEDITATION_THEMES } from './meditations';
import { PROMPT_CATEGORIES } from './journal';

const requiredText = string().required();
const localDate = string().required().test('local-date', '${path} is not a date', isLocalDate);
const phaseSeconds = number().required().integer().min(0).max(10);

const verseSchema = object({
  id: requiredText,
  date: localDate,
  reference: requiredText,
  text: requiredText,
  translation: requiredText,
});

const devotionalSchema = object({
  id: requiredText,
  date: localDate,
  title: requiredText,
  passageRef: requiredText,
  passageText: requiredText,
  translation: requiredText,
  reflection: requiredText,
  actionStep: requiredText,
  promptId: string().nullable(),
});

const meditationSchema = object({
  id: requiredText,
  title: requiredText,
  summary: requiredText,
  theme: requiredText.oneOf(MEDITATION_THEMES),
  durationSec: number().required().integer().positive(),
  scriptureRef: requiredText,
  scriptureText: requiredText,
  translation: requiredText,
  audioUrl: requiredText.matches(/^\/audio\/[\w.-]+$/),
  audioBytes: number().required().integer().positive(),
  published: boolean().required(),
  captions: array(object({ startSec: number().required().min(0), text: requiredText })).required(),
});

const promptSchema = object({
  id: requiredText,
  category: requiredText.oneOf(PROMPT_CATEGORIES),
  text: requiredText,
});

const breathingPatternSchema = object({
  id: requiredText,
  name: requiredText,
  inhale: phaseSeconds,
  hold1: phaseSeconds,
  exhale: phaseSeconds,
  hold2: phaseSeconds,
}).test('cycle', '${path} has a cycle of 0 seconds', (pattern) => getCycleSec(pattern) > 0);

export const catalogSchema = object({
  updatedAt: requiredText,
  verses: array(verseSchema).required(),
  devotionals: array(devotionalSchema).required(),
  meditations: array(meditationSchema).required(),
  prompts: array(promptSchema).required(),
  breathingPatterns: array(breathingPatternSchema).required(),
})
  .required()
  .strict();
