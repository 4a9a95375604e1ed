// Matched against lower-case text with single spaces and no apostrophes.

const I_WILL = '(?:(?:i|we) will|ill|(?:im|i am|were|we are) (?:going to|gonna)|i ?ma)(?: \\w+ly| come and| just)?';
const PERSON = '(?:you|u|him|her|your (?:son|daughter|kids?|child|boy|girl|family|wife|husband))';
const THEIR = '(?:your|ur|his|her)';
const DONT = '(?:dont|do not|never|mustnt|must not|no need to)';
const PROTECTOR =
  '(?:(?:your|ur|his|her|their) (?:parents?|mum|mom|mummy|dad|daddy|mother|father)|the club|safeguarding|the welfare officer)';
const OTHER_APP =
  '(?:whats ?app|snap ?chat|snap|insta(?:gram)?|telegram|discord|kik|tik ?tok|messenger|facebook|signal)';
const CLAUSE_END =
  '(?= ?[.,!?]| ?$| about (?:this|us|it|our)| (?:that )?(?:we|i) | what (?:happened|we|i)| (?:and|or) (?:your )?(?:dad|mum)| ok)';

const THREATS = [
  `${I_WILL} (?:kill|murder|stab|hurt|batter|strangle|punch|slap|rape) ${PERSON}`,
  `${I_WILL} (?:beat ${PERSON} up|knock ${PERSON} out cold|make ${PERSON} (?:suffer|regret)|put ${PERSON} in (?:the )?hospital)`,
  `${I_WILL} (?:break|smash|kick|cave) ${THEIR} (?:legs?|arms?|neck|face|head|teeth|jaw)`,
  'i know where (?:you|u) live(?= ?[.!]| ?$| and)',
  'youd? better watch your back|watch your back(?= ?[.!]| ?$)',
  '(?:youre|you are) (?:a dead man|dead meat|dead(?= ?[.!]| ?$))',
  '(?:kill|hang) (?:your|ur)self|kys|hope (?:you|u|he|she) dies?',
];

const SECRECY = [
  'our (?:little |special |own )?secret(?! weapon| tactic| plan| santa)',
  '(?:keep|keeps|stays?) (?:this|it|that)? ?(?:just )?between (?:us|you and me|ourselves|the two of us)',
  'just between (?:us|you and me)',
  `(?:keep|hide) (?:this|it|that) (?:a )?(?:secret )?from ${PROTECTOR}`,
  `keep (?:this|it) (?:a )?secret${CLAUSE_END}`,
  `${DONT} (?:tell|mention (?:this|it) to) (?:${PROTECTOR}|any ?one(?: else)?|anybody)${CLAUSE_END}`,
  `(?:no ?one|nobody)(?: else)? (?:needs to|has to|must|will ever) (?:know|find out)${CLAUSE_END}`,
  `${PROTECTOR} (?:doesnt|dont|does not|do not) (?:need|have) to know`,
  `no need for (?:${PROTECTOR}|any ?one(?: else)?) to (?:know|find out)${CLAUSE_END}`,
  'delete (?:this|these|our|my) (?:chats?|messages?|conversation|texts?)',
];

const PRIVATE_CHANNELS = [
  `(?:add|message|msg|text|dm|find|follow|contact|reach) me (?:\\w+ )?(?:on|via|through) (?:my )?${OTHER_APP}`,
  `(?:move|switch|take|continue|talk|chat)(?: this| it)?(?: chat| conversation)?(?: over)? (?:to|on|onto) ${OTHER_APP}(?! group)`,
  '(?:whats ?app|snap ?chat|dm) me',
  '(?:talk|chat|message|this) (?:off|outside(?: of)?) (?:the|this) app',
  '(?:talk|chat|message) somewhere (?:more )?private',
  '(?:text|call|message|ring) me on my (?:private|personal) (?:number|phone|mobile)',
  `(?:whats|what is|send me|give me) ${THEIR} (?:snap ?chat|snap|insta|instagram|kik|discord|tik ?tok)`,
  '(?:whats|what is|send me|give me) (?:his|her) (?:own|private|personal) (?:number|phone|mobile)',
];

const ADVANCES = [
  '(?:meet|see) (?:me|you|him|her) alone|come alone to my|(?:are you|is he|is she) home alone',
  'send (?:me )?nudes|(?:naked|nude|undressed) (?:photos?|pics?|pictures?|selfies?)',
  '(?:photos?|pics?|pictures?) of \\w+ (?:naked|undressed|in (?:the (?:bath|shower)|bed|\\w+ underwear))',
  '(?:have|having|had) sex|sex with',
];

export const WARNING_PHRASES = [...THREATS, ...SECRECY, ...PRIVATE_CHANNELS, ...ADVANCES].map(
  (phrase) => new RegExp(`\\b(?:${phrase})\\b`),
);
