import type { ComponentProps, ReactElement } from 'react';

import { QueryState } from './QueryState';
import { Screen } from './Screen';

type QueryScreenProps<Data> = ComponentProps<typeof QueryState<Data>> & { title: string };

/** For a screen whose footer needs the data too: `children` renders the `Screen` once it has it. */
export function QueryScreen<Data>({ title, ...props }: QueryScreenProps<Data>): ReactElement {
  const state = <QueryState {...props} />;
  return props.query.data === undefined ? <Screen title={title}>{state}</Screen> : state;
}
