import { z } from 'zod';

const MOST_FRAMES = 20;
const LONGEST_MESSAGE = 200;

// A message can quote what the user typed or saved, so only the words of engines' own messages are kept.
const ENGINE_WORDS = new Set(
  `a access an argument array assign be before call callable cannot child constructor convert date
  defined depth doesn't element end error exceeded exist expected fewer function hooks in input
  initialization invalid is iterable iterator json length many maximum memory method more must not
  null number object objects of out parse properties property range react read reading rendered
  set size stack string the time to token too type undefined unexpected update valid value`.split(
    /\s+/,
  ),
);

const withoutData = message =>
  message
    .split(/\s+/)
    .filter(Boolean)
    .map(word => (ENGINE_WORDS.has(word.toLowerCase()) ? word : '…'))
    .filter((word, at, words) => word !== '…' || words[at - 1] !== '…')
    .join(' ');

const FRAME_LINE =
  /^\s+at (?:async |new )?(?:([\w$.<>]{1,80}) \()?.*:(\d{1,9}:\d{1,9})\)?$/;

export const crashReportSchema = z.object({
  appVersion: z.string().regex(/^\d{1,4}\.\d{1,4}\.\d{1,4}(-[\w.]{1,20})?$/),
  platform: z.enum(['android', 'ios', 'web']),
  name: z.string().regex(/^[A-Za-z]{0,40}Error$/),
  message: z.string().max(LONGEST_MESSAGE).overwrite(withoutData),
  frames: z
    .array(z.string().regex(/^[\w$.<>]{0,80}@\d{1,9}:\d{1,9}$/))
    .max(MOST_FRAMES)
    .describe('function@line:column in the bundle'),
});

/** What may be told about anything thrown: its kind, its message without data, and where in the code. */
export const describeCrash = error => {
  const [message, stack] = [error?.message, error?.stack].map(text =>
    typeof text === 'string' ? text : '',
  );
  return {
    name: crashReportSchema.shape.name.catch('Error').parse(error?.name),
    message: withoutData(message.slice(0, LONGEST_MESSAGE)),
    frames: stack
      .replace(message, '')
      .split('\n')
      .map(line => FRAME_LINE.exec(line))
      .filter(Boolean)
      .slice(0, MOST_FRAMES)
      .map(([, functionName = '', place]) => `${functionName}@${place}`),
  };
};
