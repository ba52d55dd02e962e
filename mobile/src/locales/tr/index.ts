import { tr } from 'date-fns/locale/tr';
import type { LanguagePack } from '../types';
import { common } from './common';
import { household } from './household';
import { planner } from './planner';
import { plus } from './plus';
import { safety } from './safety';
import { session } from './session';

export const pack: LanguagePack = {
  messages: { ...common, ...planner, ...safety, ...session, ...plus, ...household },
  dates: tr,
};
