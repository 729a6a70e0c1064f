export { LocalFrame } from './geometry/LocalFrame';
export { partsOf } from './geometry/partsOf';
export { Scene } from './Scene';
export { SceneBuilder, type BuildingTags } from './SceneBuilder';
export type { SceneData } from './store/sceneData';
export { surveyTerrace, type Survey, type SurveyRequest } from './surveyTerrace';
