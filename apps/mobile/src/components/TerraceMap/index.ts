export { TerraceMap } from './TerraceMap';
