import { athlete } from './athlete';
import { checkIn, listing } from './checkIn';
import { different } from './different';
import { erasure } from './erasure';
import { event } from './event';
import { league } from './league';
import { leaveOut } from './leaveOut';
import { note } from './note';
import { rating } from './rating';
import { refusal } from './refusal';
import { setAside } from './setAside';
import { skill } from './skill';
import { tryout } from './tryout';
import { walkUp } from './walkUp';

/** Every entity that a change can be about. */
export const ENTITIES = {
  league,
  athlete,
  tryout,
  event,
  skill,
  rating,
  note,
  refusal,
  checkIn,
  listing,
  walkUp,
  different,
  leaveOut,
  setAside,
  erasure,
};
