import { achievements } from './achievements';
import { activity } from './activity';
import { auth } from './auth';
import { calendar } from './calendar';
import { clinicPass } from './clinic-pass';
import { common } from './common';
import { dashboard } from './dashboard';
import { dogs } from './dogs';
import { errors } from './errors';
import { feeding } from './feeding';
import { health } from './health';
import { medications } from './medications';
import { members } from './members';
import { nearbyHelp } from './nearby-help';
import { reminders } from './reminders';
import { routines } from './routines';
import { settings } from './settings';
import { syncStatus } from './sync-status';
import { tasks } from './tasks';
import { ui } from './ui';

export const en = {
  achievements,
  activity,
  auth,
  calendar,
  clinicPass,
  common,
  dashboard,
  dogs,
  errors,
  feeding,
  health,
  medications,
  members,
  nearbyHelp,
  reminders,
  routines,
  settings,
  syncStatus,
  tasks,
  ui,
};
