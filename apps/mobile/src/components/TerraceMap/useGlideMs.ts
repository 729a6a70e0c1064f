import { useReducedMotion } from '../../hooks/useReducedMotion';
import { GLIDE_MS } from './cameraLimits';

/** How long a phone's camera may take to move. Neither native map minds the setting by itself. */
export const useGlideMs = () => (useReducedMotion() ? 0 : GLIDE_MS);
