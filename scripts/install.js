import { installMissing } from './installMissing.js';

installMissing();
