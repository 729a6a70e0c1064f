import type { Filters, ListResult } from '@sunny/terraces';
import type { ReactElement } from 'react';
import { CardList } from '../CardList/CardList';
import { MatchCard } from './MatchCard';

interface Props {
  result: ListResult;
  atMs: number;
  mode: Filters['mode'];
  namesTown?: boolean;
  header: ReactElement;
  empty: ReactElement | null;
}

export function MatchList({ result, atMs, mode, namesTown = false, header, empty }: Props) {
  return (
    <CardList
      data={result.state === 'ok' ? result.matches : []}
      renderItem={({ item }) => (
        <MatchCard match={item} atMs={atMs} mode={mode} namesTown={namesTown} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
    />
  );
}
