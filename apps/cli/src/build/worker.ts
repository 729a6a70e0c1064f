import { workerData } from 'piscina';
import {
  Scene,
  surveyTerrace,
  type SceneData,
  type Survey,
  type SurveyRequest,
} from '@sunny/skyline';

const scene = new Scene(workerData as SceneData);

export default function surveyBatch(requests: SurveyRequest[]): Survey[] {
  return requests.map((request) => surveyTerrace(scene, request));
}
