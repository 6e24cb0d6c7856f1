import type { DecimalSeparator } from '../amount/parseDecimal';
import { GLUCOSE_UNITS, WEIGHT_UNITS } from '../biometrics/biometric';
import { DOSE_UNITS } from '../compound/compound';
import type { DateOrder } from './cells/parseDateTime';

/** The user's answers to what a file cannot tell. Each holds for the whole file. */
export interface ImportAnswers {
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
  compoundName?: string;
  doseUnit?: string;
  weightUnit?: string;
  glucoseUnit?: string;
  personName?: string;
  slot?: string;
}

export type AmbiguityTopic = keyof ImportAnswers;

export interface Ambiguity {
  topic: AmbiguityTopic;
  /** The first line that depends on the answer. */
  lineNumber: number;
  /** Text for the screen. */
  question: string;
  detail: string;
  /** Empty when the answer is typed. */
  choices: { value: string; label: string; description?: string }[];
}

const toChoices = (values: readonly string[]) => values.map((value) => ({ value, label: value }));

const TOPICS: Record<AmbiguityTopic, { title: string } & Pick<Ambiguity, 'question' | 'choices'>> =
  {
    dateOrder: {
      title: 'Dates',
      question: 'Does the day or the month come first?',
      choices: [
        { value: 'dayFirst', label: 'Day first', description: '03/02 is 3 February' },
        { value: 'monthFirst', label: 'Month first', description: '03/02 is 2 March' },
      ],
    },
    decimalSeparator: {
      title: 'Decimals',
      question: 'Which mark separates the decimals?',
      choices: [
        {
          value: '.',
          label: 'A point',
          description: '1.250 is one and a quarter, and 1,250 is 1250',
        },
        {
          value: ',',
          label: 'A comma',
          description: '1,250 is one and a quarter, and 1.250 is 1250',
        },
      ],
    },
    compoundName: {
      title: 'Compound',
      question: 'Which compound are these doses of?',
      choices: [],
    },
    doseUnit: {
      title: 'Dose unit',
      question: 'Which unit are the doses in?',
      choices: toChoices(DOSE_UNITS),
    },
    weightUnit: {
      title: 'Weight unit',
      question: 'Which unit are the weights in?',
      choices: toChoices(WEIGHT_UNITS),
    },
    glucoseUnit: {
      title: 'Glucose unit',
      question: 'Which unit is glucose in?',
      choices: toChoices(GLUCOSE_UNITS),
    },
    personName: { title: 'Person', question: 'Which of these people are you?', choices: [] },
    slot: {
      title: 'Time of day',
      question: 'At which time of day are these doses due?',
      choices: [
        { value: 'morning', label: 'Morning' },
        { value: 'noon', label: 'Noon' },
        { value: 'night', label: 'Night' },
      ],
    },
  };

export function createAmbiguity(
  topic: AmbiguityTopic,
  lineNumber: number,
  cell: string,
): Ambiguity {
  const detail = `Line ${lineNumber} has “${cell}”, and the rest of the file does not say.`;
  const { question, choices } = TOPICS[topic];
  return { topic, lineNumber, question, detail, choices };
}

export function createPersonAmbiguity(lineNumber: number, personNames: string[]): Ambiguity {
  return {
    ...createAmbiguity('personName', lineNumber, ''),
    detail: 'This file has rows of several people. Only yours are imported.',
    choices: toChoices(personNames),
  };
}

/** The given answers, with text for the screen. */
export function listAnswers(answers: ImportAnswers) {
  return (Object.keys(TOPICS) as AmbiguityTopic[]).flatMap((topic) => {
    const { title, choices } = TOPICS[topic];
    const label = choices.find(({ value }) => value === answers[topic])?.label ?? answers[topic];
    return label === undefined ? [] : { topic, title, label };
  });
}
