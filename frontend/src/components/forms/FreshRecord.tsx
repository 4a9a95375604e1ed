import type { ReactElement } from 'react';
import { useRecord } from '@/api/usePaged';
import { Page } from '../Page';
import { NotLoaded } from '../states';

interface FreshRecordProps<Data> {
  title: string;
  url: string;
  children: (record: Data) => ReactElement;
}

/** Waits for the server's copy, since a form filled from the cache could undo another admin's change. */
export function FreshRecord<Data>({ title, url, children }: FreshRecordProps<Data>): ReactElement {
  const query = useRecord<Data>('people', url);
  if (query.data !== undefined && query.isFetchedAfterMount) return children(query.data);
  return (
    <Page title={title}>
      <NotLoaded query={query} />
    </Page>
  );
}
