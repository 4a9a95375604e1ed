import { STAGE_GUIDES, type AgeStage } from './ageStage';
import type { FeedbackContent } from './feedback';
import { answersTo, namesInFull, namesPerson, type Named } from './namesInText';
import { plainWords } from './phrases';

export type NoteWords = Pick<FeedbackContent, 'title' | 'body' | 'strengths' | 'focusAreas'>;

type ShareWarning =
  | { kind: 'namesTeammate' | 'repeatsTeammate' | 'comparesOrLabels' | 'commentsOnBody' | 'hardWords'; found: string }
  | { kind: 'tooLong' | 'longSentence'; words: number; guide: number };

interface Teammate extends Named {
  /** The bodies of their latest notes, those about to be shared included. */
  bodies: string[];
}

interface Reader {
  stage: AgeStage;
  firstName: string;
  lastInitial?: string;
  teammates: Teammate[];
}

/** The guide is "about" so many words, so a little over it passes. */
const LENGTH_ALLOWANCE = 1.25;

const anyOf = (...patterns: string[]): RegExp => new RegExp(`\\b(?:${patterns.join('|')})\\b`, 'i');

const OTHERS =
  '(?:the others|the rest|(?:every|any)(?:one|body)|(?:the |your |his |her |their )?(?:other (?:players|children|kids|boys|girls)|team-?mates|peers|brother|sister))';

const RANKS = '(?:best|worst|weakest|strongest|fastest|slowest|quickest|top|star)';
const ROLES = '(?:player|defender|midfielder|striker|winger|(?:goal)?keeper|passer|dribbler|finisher|tackler)';

const COMPARES_OR_LABELS = anyOf(
  `(?:(?<!rather )than|unlike|compared (?:to|with)|as (?!well|soon)\\w+ as) ${OTHERS}`,
  `(?<!their )${RANKS} (?:${ROLES}|(?:in|on|of) (?:the|our) (?:team|squad|group))|one of (?:our|the) ${RANKS} ${ROLES}s`,
  `(?:(?:fall(?:s|en|ing)?|lag(?:s|ging)?) behind|(?:miles|streets) (?:ahead of|behind)) ${OTHERS}`,
  '(?<=^|\\n|[.!?] )(?:every|no[- ]?)(?:one|body) else (?:in the \\w+ )?(?:can|could|managed)',
  'your (?:brother|sister) (?:was|is) (?:much |far )?(?:better|quicker|faster|stronger|braver)',
  `(?:bad|poor|terrible) attitude|attitude problem|never (?:be|make) a (?:${ROLES}|footballer)|never will be`,
  'lazy|useless|hopeless|stupid|(?<!(?:feel|feels|feeling|felt) (?:a bit )?)clumsy|(?<!(?:be|been) (?:a (?:bit|little) )?more )selfish|naughty|pathetic|talented|genius|prodigy|superstar|troublemaker|cry[- ]?baby',
  'gifted(?! (?:the|them|us|a|an|it|away|possession)\\b)|ball[- ]hog|show-off|weak(?:est)? link|liability|wimp|coward',
  `(?:ahead of|behind|keep up with|catch up with|be (?:more )?like) (?:the rest(?! of the (?:defence|line|back))|the others|your (?:peers|brother|sister))`,
  'the next (?:messi|ronaldo|kane|haaland|mbapp[eé]|bellingham)|the only one who',
  'natural talent|born (?:footballer|winner|leader)|a natural(?= *(?:[.,!\\n]|$))',
);

const COMMENTS_ON_BODY = anyOf(
  'fat|chubby|plump|skinny|obese|unfit|your (?:belly|tummy is|figure|build)|on a diet|eat less|overweight|underweight|podgy|scrawny|lanky|stocky|puberty|physique|out of shape',
  '(?:lose|losing|lost|gain|gaining|gained|put on|putting on) (?:some |a bit of |a little )?weight',
  '(?:big|small|tall|short|heavy) for (?:your|his|her|their) age|your (?:height|size)(?! \\d)|bulk up|slim down',
  'extra (?:pounds|kilos)|carrying (?:\\w+ ){0,3}weight|for (?:such )?a (?:big|small|tall|short|little) (?:lad|lass|boy|girl|kid)',
  "(?:you are|you['’]re|s?he is|s?he['’]s) (?:(?:a bit|too|very|so|quite) )?(?:small|short|tall|big|heavy|thin|tiny)(?= *(?:[.,!\\n]|$|(?:and|but|so|for|to|enough)\\b))",
);

/** The most words in one sentence that a child of the stage follows with ease. */
const SENTENCE_GUIDES: Partial<Record<AgeStage, number>> = { early: 22, foundation: 32, youth: 50 };

const COACHING_JARGON =
  'transition(?:s|al)?|half-?spaces?|(?:low|mid)[- ]block|third[- ]man|(?:counter|gegen)-?press\\w*|overloads?|pressing triggers?|between the lines|rest defence|numerical \\w+|spatial awareness|proprioception|biomechanic\\w+|periodisation';
const FORMAL_WORDS =
  'demonstrat\\w+|utilis\\w+|proficien\\w+|facilitat\\w+|consolidat\\w+|insufficient\\w*|execution|orientation|anticipation|distribution|positional|subsequently|commendable|exemplary|cognitive|deceleration';

/** One jargon term is enough to lose a young reader. One formal word is enough only for the youngest. */
function hardWordsIn(text: string, stage: AgeStage): string[] {
  if (stage !== 'early' && stage !== 'foundation') return [];
  const all = (pattern: string): string[] => [...new Set(text.match(new RegExp(anyOf(pattern), 'gi')))];
  const formal = all(FORMAL_WORDS);
  return [...all(COACHING_JARGON), ...(stage === 'early' || formal.length > 1 ? formal : [])];
}

export function countWords(text: string): number {
  return text.split(/\s+/).filter(Boolean).length;
}

/** The same note with only the name changed is still the same note. */
function withoutName(body: string, firstName: string): string {
  return plainWords(body).replaceAll(plainWords(firstName), ' ');
}

/** What a coach may want to reread before sharing. It is advice: nothing refuses a note for it. */
export function shareWarnings(note: NoteWords, { stage, firstName, lastInitial, teammates }: Reader): ShareWarning[] {
  const text = [note.title, note.body, ...note.strengths, ...note.focusAreas].join('\n');
  const body = withoutName(note.body, firstName);
  const namesOf = (matches: (teammate: Teammate) => boolean): string[] => [
    ...new Set(teammates.filter(matches).map((teammate) => teammate.firstName)),
  ];
  const findings = {
    namesTeammate: namesOf((teammate) =>
      answersTo(firstName, teammate.firstName)
        ? teammate.lastInitial !== lastInitial && namesInFull(text, teammate)
        : namesPerson(text, teammate),
    ),
    repeatsTeammate: namesOf(
      (teammate) => !!body.trim() && teammate.bodies.some((theirs) => withoutName(theirs, teammate.firstName) === body),
    ),
    comparesOrLabels: COMPARES_OR_LABELS.exec(text)?.slice(0, 1) ?? [],
    commentsOnBody: COMMENTS_ON_BODY.exec(text)?.slice(0, 1) ?? [],
    hardWords: hardWordsIn(text, stage),
  };
  const warnings: ShareWarning[] = (Object.keys(findings) as (keyof typeof findings)[])
    .filter((kind) => findings[kind].length > 0)
    .map((kind) => ({ kind, found: findings[kind].join(', ') }));

  const words = countWords(note.body);
  const guide = STAGE_GUIDES[stage].words;
  const longest = Math.max(...note.body.split(/[.!?;:\n]/).map(countWords));
  const sentenceGuide = SENTENCE_GUIDES[stage] ?? Infinity;
  if (words > guide * LENGTH_ALLOWANCE) warnings.push({ kind: 'tooLong', words, guide });
  if (longest > sentenceGuide) warnings.push({ kind: 'longSentence', words: longest, guide: sentenceGuide });
  return warnings;
}
