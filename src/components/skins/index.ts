import type { Skin } from '../../core/settings';
import { candleStack } from './CandleStack';
import { flip } from './Flip';
import { glass } from './Glass';
import { minimal } from './Minimal';
import { orbit } from './Orbit';
import type { SkinDesign } from './Skin';

export const SKIN_DESIGNS: Record<Skin, SkinDesign> = { minimal, flip, glass, orbit, candleStack };
