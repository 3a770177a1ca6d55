import { FORMS } from './forms';
import { FRAME } from './frame';
import { PARTS } from './parts';
import { TABLES } from './tables';
import { WIDTHS } from './widths';

/** In this order, after the style of every page, whose colours they use. */
export const DESK_STYLES = [FRAME, PARTS, FORMS, TABLES, WIDTHS];
