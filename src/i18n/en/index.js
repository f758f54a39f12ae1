import { buildCatalogue } from '../buildCatalogue';
import activity from './activity.json';
import auth from './auth.json';
import board from './board.json';
import common from './common.json';
import errors from './errors.json';
import exporting from './exporting.json';
import extensions from './extensions.json';
import history from './history.json';
import imports from './imports.json';
import inbox from './inbox.json';
import insights from './insights.json';
import inspections from './inspections.json';
import pending from './pending.json';
import photos from './photos.json';
import properties from './properties.json';
import punch from './punch.json';
import report from './report.json';
import schedule from './schedule.json';
import settings from './settings.json';
import starterTemplates from './starterTemplates.json';
import subscription from './subscription.json';
import tasks from './tasks.json';
import team from './team.json';
import turns from './turns.json';
import vendors from './vendors.json';

export const en = buildCatalogue({
  activity,
  auth,
  board,
  common,
  errors,
  exporting,
  extensions,
  history,
  imports,
  inbox,
  insights,
  inspections,
  pending,
  photos,
  properties,
  punch,
  report,
  schedule,
  settings,
  starterTemplates,
  subscription,
  tasks,
  team,
  turns,
  vendors,
});
