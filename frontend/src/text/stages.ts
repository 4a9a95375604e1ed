import type { AgeStage } from '@academy/contract/ageStage';
import type { FeedbackType } from '@academy/contract/feedback';
import { defineText } from './defineText';

type StageKey = `${AgeStage}_${'name' | 'voice' | 'focus' | `${FeedbackType}_prompts`}`;

/** Prompts are for the coach, one to a line. */
const STAGE_WORDS: Record<StageKey, string> = {
  early_name: 'Up to U8',
  early_voice: 'Write it to be read aloud: short, warm sentences.',
  early_focus: 'One is plenty. Make it a game.',
  early_reflection_prompts: 'What did {{name}} say was the best bit?\nWhat game do they want to play again?',
  early_match_review_prompts: 'When did {{name}} have a go with the ball?\nWhen did they share, help or get back up?',
  early_one_to_one_prompts:
    'What can {{name}} do now that was tricky before?\nWhich game did you pick together to play at home?',

  foundation_name: 'U9–U11',
  foundation_voice: 'Say “you”, and name things you saw.',
  foundation_focus: 'One or two, such as both feet, 1v1s or looking up.',
  foundation_reflection_prompts:
    'In their own words, what did {{name}} try?\nWhat happened when it did not work?\nWhat do they want to try next?',
  foundation_match_review_prompts:
    'Pick two moments: what did {{name}} do, and what came of it?\nWhere did their target show up?\nWhat is one thing to try next match?',
  foundation_one_to_one_prompts:
    'How has {{name}} got on with the last target?\nWhat are they enjoying, and what feels hard?\nWhich target did you agree next?',

  youth_name: 'U12–U16',
  youth_voice: 'Say what happened and why it mattered.',
  youth_focus: 'Two works well, such as scanning, decisions or handling setbacks.',
  youth_reflection_prompts:
    'Which decision did {{name}} talk through, and what were the options?\nHow did they respond to a setback?\nWhat would they do differently, and why?',
  youth_match_review_prompts:
    'Pick two or three moments: what did {{name}} see and decide?\nHow did each affect the team?\nWhat do they show about the current targets?',
  youth_one_to_one_prompts:
    'Which targets has {{name}} met, and which carry on?\nHow are they finding training, school and rest?\nWhich two targets did you agree, and why?',

  senior_name: 'U17+',
  senior_voice: 'Let the player lead, and ask for evidence.',
  senior_focus: 'Up to three, each one measurable.',
  senior_reflection_prompts:
    'How does {{name}} judge the performance against their role?\nWhat evidence did they give?\nWhat will they change in preparation or recovery?',
  senior_match_review_prompts:
    'What did the game plan ask of {{name}}?\nWhich moments show it being met or missed?\nHow did they lead or adapt when the game changed?',
  senior_one_to_one_prompts:
    'What progress did {{name}} show on each target?\nWhich targets did they propose, and how will each be measured?\nWhat support did you agree, and when will you review it?',
};

export const { useText: useStageText } = defineText('stages', STAGE_WORDS);
