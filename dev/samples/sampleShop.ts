import type { ProcedureContent } from '../../src/domain/procedureContent';
import type { ExecutionRun, Learner, Progress } from '../../src/domain/records';
import {
  buildAttempt,
  buildCategory,
  buildContent,
  buildLearner,
  buildProgress,
  buildRun,
  type ContentFields,
  type ShopFixture,
} from '../../test/fixtures/builders';

export const VIDEO_FIELDS = { kind: 'video', mime: 'video/mp4', durationSec: 4 } as const;
export const VOICE_FIELDS = { kind: 'audio', mime: 'audio/mp4', durationSec: 6 } as const;

function getPastTime(dayCount: number, laterSeconds: number = 0): string {
  const date = new Date();
  date.setDate(date.getDate() - dayCount);
  date.setHours(21, 4, laterSeconds, 0);
  return date.toISOString();
}

const CLOSE_THE_REGISTER: ContentFields = {
  title: 'Close the register',
  description: 'Every night, after the last customer.',
  labels: ['closing', 'cash'],
  revision: 2,
  steps: [
    { title: 'Print the day’s report', body: 'Tap Reports, then End of day.' },
    {
      title: 'Count the drawer',
      body: 'Count notes, then coins. Leave the $150 float in the drawer.',
      highlightNote: 'Lock the front door first. Never count cash where customers can see it.',
      mediaItems: [{}],
    },
    {
      title: 'Fill in the slip',
      body: 'Write the total, the date and your name.',
      mediaItems: [VOICE_FIELDS],
    },
    {
      title: 'Drop it in the safe',
      body: 'Seal the cash and the slip in one envelope and push it through the slot.',
      highlightNote: 'Two people sign the slip if the count is off by more than $5.',
      mediaItems: [VIDEO_FIELDS],
    },
    { title: 'Switch off the terminal', body: 'Hold the side button, then put it on its charger.' },
  ],
  quizQuestions: [
    {
      text: 'What do you do before you count the drawer?',
      options: ['Turn off the lights', 'Lock the front door', 'Call the owner'],
      correctIndex: 1,
    },
    {
      text: 'How much float stays in the drawer?',
      options: ['$100', '$150', '$200'],
      correctIndex: 1,
    },
  ],
};

const CLEAN_THE_MACHINE: ContentFields = {
  title: 'Clean the espresso machine',
  labels: ['hygiene'],
  templateKey: 'cafe.cleanEspressoMachine',
  steps: [
    { title: 'Empty the portafilters', body: 'Knock out the pucks and rinse the baskets.' },
    {
      title: 'Purge the steam wand',
      body: 'Open the valve for a moment, then wipe.',
      highlightNote: 'Point the wand at the drip tray. Steam scalds.',
    },
    { title: 'Backflush each group', body: 'Follow the machine’s manual for the dose.' },
  ],
  quizQuestions: [
    {
      text: 'Where does the wand point when you purge it?',
      options: ['At the drip tray', 'At your cloth hand'],
    },
  ],
};

const LOAD_THE_OVEN: ContentFields = {
  title: 'Preheat and load the oven',
  templateKey: 'bakery.preheatAndLoadOven',
  steps: [
    { title: 'Set the temperature', body: 'Use the figure on the recipe card.' },
    {
      title: 'Load the trays',
      body: 'Top shelf first.',
      highlightNote: 'Use dry gloves. A wet glove lets heat straight through.',
    },
  ],
  quizQuestions: [
    { text: 'Which gloves do you use?', options: ['Damp ones', 'Dry ones'], correctIndex: 1 },
  ],
};

function createPlainFields(title: string, labels: string[], stepTitles: string[]): ContentFields {
  return { title, labels, steps: stepTitles.map((stepTitle) => ({ title: stepTitle })) };
}

function buildCompletedProgress(
  learner: Learner,
  content: ProcedureContent,
  dayCount: number,
): Progress {
  const questionCount = content.quizQuestions.length;
  return buildProgress(learner, content, {
    status: 'completed',
    learnedAt: getPastTime(dayCount),
    completedAt: getPastTime(dayCount, 90),
    lastScore: questionCount,
    lastTotal: questionCount,
    noteTextByStepId: Object.fromEntries(
      content.steps.filter((step) => step.highlighted).map((step) => [step.id, step.highlightNote]),
    ),
  });
}

function buildPastRun(
  content: ProcedureContent,
  dayCount: number,
  fields: Partial<ExecutionRun>,
): ExecutionRun {
  const endedAt = getPastTime(dayCount, 400 + dayCount * 32);
  return buildRun(content, {
    startedAt: getPastTime(dayCount),
    endedAt,
    lastConfirmedAt: endedAt,
    ...fields,
  });
}

export function buildSampleShop(): ShopFixture {
  const [counter, kitchen, bakery] = ['Counter', 'Kitchen', 'Bakery'].map((name) =>
    buildCategory({ name }),
  );
  const buildIn = (categoryId: string, fields: ContentFields): ProcedureContent =>
    buildContent({ categoryId, updatedAt: getPastTime(2), ...fields });

  const register = buildIn(counter!.id, CLOSE_THE_REGISTER);
  const machine = buildIn(counter!.id, CLEAN_THE_MACHINE);
  const greeting = buildIn(
    counter!.id,
    createPlainFields(
      'Greet and take an order',
      ['service'],
      ['Say hello', 'Repeat the order back', 'Take the payment'],
    ),
  );
  const delivery = buildIn(
    kitchen!.id,
    createPlainFields(
      'Take a delivery',
      ['stock'],
      ['Check the invoice', 'Put cold goods away first'],
    ),
  );
  const fridge = buildIn(
    kitchen!.id,
    createPlainFields(
      'Check the fridge',
      ['opening'],
      ['Read the thermometer', 'Write it in the log'],
    ),
  );
  const oven = buildIn(bakery!.id, LOAD_THE_OVEN);

  const sam = buildLearner({ displayName: 'Sam', createdAt: getPastTime(8) });
  const linh = buildLearner({ displayName: 'Linh', createdAt: getPastTime(20) });
  const mateo = buildLearner({ displayName: 'Mateo', createdAt: getPastTime(1) });

  return {
    categories: [counter!, kitchen!, bakery!],
    contents: [register, machine, greeting, delivery, fridge, oven],
    learners: [sam, linh, mateo],
    currentLearner: sam,
    progress: [
      {
        ...buildCompletedProgress(sam, register, 6),
        procedureRevision: 1,
        noteTextByStepId: { [register.steps[1]!.id]: 'Lock the front door first.' },
      },
      buildProgress(sam, greeting, { learnedAt: getPastTime(7) }),
      buildCompletedProgress(sam, oven, 5),
      buildCompletedProgress(linh, register, 1),
    ],
    quizAttempts: [
      buildAttempt(sam, register, { answers: [1, 1], score: 2, takenAt: getPastTime(6, 90) }),
    ],
    executionRuns: [
      buildPastRun(register, 1, { learnerId: sam.id }),
      buildPastRun(register, 2, { learnerId: linh.id }),
      buildPastRun(register, 3, { state: 'abandoned', confirmedStepIds: [register.steps[0]!.id] }),
    ],
  };
}
