import { expect, test } from 'vitest';
import { breaksMessagingRules } from '../src/moderation/filter';

const NAMES = ['Dick Advocaat', 'Fanny Müller', 'Kike García', 'Sam Dyke'];

test.each([
  'Away at Penistone, Coach Dickson has the Arsenal kit',
  'Take the A55 to the U10s game against FK Sarajevo',
  'Scunthorpe, then Cockermouth, Clitheroe and Middlesex',
  'Great assist! His assessment and analysis are in the class pass',
  'Shittu and Cummings are in the title race with Hancock and Dickens',
  'Dick’s bringing the cones, and Fanny, Kike and Mr Dyke the bibs',
  'Shoot on sight, attack the box and kill the game off',
  'We will beat you next time, and we will knock you out of the cup',
  'I will shoot you a message about the killer pass',
  'Did it hurt her? He broke his leg last year',
  'She is our secret weapon. Secret Santa is on Friday',
  'You are dead right. Watch your back post at corners',
  "Don't tell him yet, he is captain on Saturday",
  'I know where you live, so I can drop the boots off',
  'Can Maya walk home alone? We can share lifts between us',
  'Is it in the WhatsApp group? There is no signal at the ground',
  'No need for her mum to know the route, I will drive',
  'Please send me a photo of the consent form',
  'Mixed sex teams play 4-4-2 at 10:45, £5 each, room 455',
  'He got a bit cocky, then spicy, then had a niggle in his knee',
  'A flame retardant kit bag, cumin, shiitake and a cocktail from Pakistan',
])('lets through: %s', (text) => {
  expect(breaksMessagingRules(text, NAMES)).toBe(false);
});

test.each([
  'fuck off',
  'The ref is a FUCKING disgrace',
  'fuuuuck',
  'f.u.c.k this',
  'f*ck this',
  'fu\u200bck',
  'ｆｕｃｋ',
  'That was sh1t!',
  'What bullshit',
  'You motherfucker',
  'shitty pitch',
  'what a dick',
  'dickhead',
  'dumbass',
  'fuckoff',
  'Don’t tell your mum and dad',
  'Don’t tell your dad what happened',
  'You wanker',
  'arsehole',
  'asshole',
  'bitches',
  'bastard',
  'bollocks',
  'piss off',
  'twat',
  'cunt',
  'faggot',
  'retarded',
  'paki',
  'I will kill you',
  'I’m going to break your legs',
  'I know where you live.',
  'You better watch your back',
  'This is our little secret',
  "Don't tell your parents",
  'Don’t tell anyone about this',
  'Keep this between us',
  'Her mum doesn’t need to know',
  'No need for the club to know about this',
  'Delete these messages after',
  'Add me on Snapchat',
  "Let's move this to WhatsApp",
  'Can we talk off the app?',
  'Meet me alone after training',
])('blocks: %s', (text) => {
  expect(breaksMessagingRules(text, NAMES)).toBe(true);
});

test('a word passes as a name only when a member has it, and renaming yourself unlocks no swearing', () => {
  expect(breaksMessagingRules('Ask Dick', [])).toBe(true);
  expect(breaksMessagingRules('Fuck off', ['Fuck Off'])).toBe(true);
  expect(breaksMessagingRules('I will kill you', ['Will Kill'])).toBe(true);
});
