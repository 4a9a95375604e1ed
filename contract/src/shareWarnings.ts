import { STAGE_GUIDES, type AgeStage } from './ageStage';
import type { FeedbackContent } from './feedback';

export type NoteWords = Pick<FeedbackContent, 'title' | 'body' | 'strengths' | 'focusAreas'>;

export type ShareWarning =
  | { kind: 'namesTeammate' | 'comparesOrLabels' | 'commentsOnBody'; found: string }
  | { kind: 'tooLong'; words: number; guide: number };

interface Reader {
  stage: AgeStage;
  firstName: string;
  /** The first names in the squad. The child's own is ignored. */
  squadNames: string[];
}

/** The guide is "about" so many words, so a little over it passes. */
const LENGTH_ALLOWANCE = 1.25;

const anyOf = (...patterns: string[]): RegExp => new RegExp(`\\b(?:${patterns.join('|')})\\b`, 'i');

const OTHERS =
  '(?:the others|the rest|(?:every|any)(?:one|body)|(?:the |your |his |her |their )?(?:other (?:players|children|kids|boys|girls)|team-?mates|peers|brother|sister))';

const COMPARES_OR_LABELS = anyOf(
  `(?:than|unlike|compared (?:to|with)|as \\w+ as) ${OTHERS}`,
  '(?:best|worst|weakest|strongest|fastest|slowest|quickest|top|star) (?:player|defender|midfielder|striker|(?:goal)?keeper|(?:in|on|of) (?:the|our) (?:team|squad|group))',
  'lazy|useless|hopeless|stupid|clumsy|selfish|naughty|talented|gifted|genius|prodigy|superstar|troublemaker|cry-?baby',
  'natural talent|born (?:footballer|winner|leader)|a natural(?= *(?:[.,!\\n]|$))',
);

const COMMENTS_ON_BODY = anyOf(
  'fat|chubby|skinny|overweight|underweight|podgy|scrawny|lanky|stocky|puberty|physique|out of shape',
  '(?:lose|losing|lost|gain|gaining|gained|put on|putting on) (?:some |a bit of |a little )?weight',
  '(?:big|small|tall|short|heavy) for (?:your|his|her|their) age|your (?:height|size)|bulk up|slim down',
  "(?:you are|you['’]re|s?he is|s?he['’]s) (?:(?:a bit|too|very|so|quite) )?(?:small|short|tall|big|heavy|thin|tiny)(?! (?:of|on|with)\\b)",
);

/** Names that are also everyday words, which start a sentence with a capital. */
const EVERYDAY_NAMES = new Set(['Will', 'Mark', 'May', 'Max', 'Hope', 'Chase', 'Miles', 'Grace']);

function isNamed(name: string, text: string): boolean {
  const escaped = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  const before = EVERYDAY_NAMES.has(name) ? '[^.!?\\s] +' : '(?:^|[^\\p{L}])';
  return new RegExp(`${before}${escaped}(?!\\p{L})`, 'u').test(text);
}

/** What a coach may want to reread before sharing. It is advice: nothing refuses a note for it. */
export function shareWarnings(note: NoteWords, { stage, firstName, squadNames }: Reader): ShareWarning[] {
  const text = [note.title, note.body, ...note.strengths, ...note.focusAreas].join('\n');
  const warnings: ShareWarning[] = [];

  const named = [...new Set(squadNames)].filter((name) => !isNamed(name, `to ${firstName}`) && isNamed(name, text));
  if (named.length > 0) warnings.push({ kind: 'namesTeammate', found: named.join(', ') });

  const comparison = COMPARES_OR_LABELS.exec(text);
  if (comparison) warnings.push({ kind: 'comparesOrLabels', found: comparison[0] });

  const aboutBody = COMMENTS_ON_BODY.exec(text);
  if (aboutBody) warnings.push({ kind: 'commentsOnBody', found: aboutBody[0] });

  const words = note.body.split(/\s+/).filter(Boolean).length;
  const guide = STAGE_GUIDES[stage].words;
  if (words > guide * LENGTH_ALLOWANCE) warnings.push({ kind: 'tooLong', words, guide });
  return warnings;
}
