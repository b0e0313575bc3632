import { isStopFinished, type Stop } from '@vanround/contract';

export function getStopProgress(stops: Stop[]) {
  return { finished: stops.filter(isStopFinished).length, count: stops.length };
}
