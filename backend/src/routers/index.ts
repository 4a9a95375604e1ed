import type { Route } from '../http/route';
import { auditRoutes } from './audit';
import { authRoutes } from './auth';
import { bookingRoutes } from './bookings';
import { childRoutes } from './children';
import { clubRoutes } from './club';
import { coachingRoutes } from './coaching';
import { conversationRoutes } from './conversations';
import { deviceRoutes } from './devices';
import { eventRoutes } from './events';
import { feedbackRoutes } from './feedback';
import { healthRoutes } from './health';
import { imageRoutes } from './images';
import { meRoutes } from './me';
import { membershipRoutes } from './membership';
import { openApiRoute } from './openApi';
import { phraseRoutes } from './phrases';
import { playerRoutes } from './players';
import { playerStoryRoutes } from './playerStory';
import { postRoutes } from './posts';
import { privacyRoutes } from './privacy';
import { pushRoutes } from './pushes';
import { reachRoutes } from './reach';
import { reminderRoutes } from './reminders';
import { reportRoutes } from './reports';
import { rosterRoutes } from './roster';
import { rsvpRoutes } from './rsvps';
import { securityRoutes } from './security';
import { sessionRoutes } from './sessions';
import { setupRoutes } from './setup';
import { squadRoutes } from './squads';
import { twoStepRoutes } from './twoStep';
import { unsubscribeRoutes } from './unsubscribe';
import { userRoutes } from './users';

export const routes: Route[] = [
  ...auditRoutes,
  ...authRoutes,
  ...bookingRoutes,
  ...childRoutes,
  ...clubRoutes,
  ...coachingRoutes,
  ...conversationRoutes,
  ...deviceRoutes,
  ...eventRoutes,
  ...feedbackRoutes,
  ...healthRoutes,
  openApiRoute(() => routes),
  ...imageRoutes,
  ...membershipRoutes,
  ...meRoutes,
  ...phraseRoutes,
  ...playerRoutes,
  ...playerStoryRoutes,
  ...postRoutes,
  ...privacyRoutes,
  ...pushRoutes,
  ...reachRoutes,
  ...reminderRoutes,
  ...reportRoutes,
  ...rosterRoutes,
  ...rsvpRoutes,
  ...securityRoutes,
  ...sessionRoutes,
  ...setupRoutes,
  ...squadRoutes,
  ...twoStepRoutes,
  ...unsubscribeRoutes,
  ...userRoutes,
];
