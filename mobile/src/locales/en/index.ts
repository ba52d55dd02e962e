import { common } from './common';
import { household } from './household';
import { planner } from './planner';
import { plus } from './plus';
import { safety } from './safety';
import { session } from './session';

export const en = { ...common, ...planner, ...safety, ...session, ...plus, ...household };
