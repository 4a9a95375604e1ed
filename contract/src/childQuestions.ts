import type { AgeStage } from './ageStage';
import type { FeedbackType } from './feedback';

const QUESTIONS: Record<AgeStage, Record<FeedbackType, string>> = {
  early: {
    reflection: 'What was the most fun?',
    match_review: 'Can you show me your favourite bit of the match?',
    one_to_one: 'Which football game shall we play together?',
  },
  foundation: {
    reflection: 'What did you try, and what will you try next?',
    match_review: 'What did you try in the match that felt brave?',
    one_to_one: 'How would you like to practise your next target?',
  },
  youth: {
    reflection: 'What were your options, and why did you pick that one?',
    match_review: 'Pick one moment from the match. What were your options?',
    one_to_one: 'Which target matters most to you, and what could get in its way?',
  },
  senior: {
    reflection: 'What is your evidence, and what will you change because of it?',
    match_review: 'Which moments show that you carried out your role?',
    one_to_one: 'How will you know in six weeks that you have met your targets?',
  },
};

/** What the family asks the child at the end of a note. */
export function questionFor(stage: AgeStage, type: FeedbackType): string {
  return QUESTIONS[stage][type];
}
