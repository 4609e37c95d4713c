import { arben } from './arben.js';
import { drita } from './drita.js';
import { ema } from './ema.js';
import { era } from './era.js';
import { goni } from './goni.js';
import { leo } from './leo.js';
import { sokol } from './sokol.js';
import { teacher } from './teacher.js';
import { vlora } from './vlora.js';

export const drawings = { arben, drita, ema, era, goni, leo, sokol, teacher, vlora };
