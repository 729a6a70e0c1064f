import { formatTime, type Span } from '@sunny/sun';

/** "11:15–15:45" */
export const formatSpan = ({ startMs, endMs }: Span) =>
  `${formatTime(startMs)}–${formatTime(endMs)}`;
