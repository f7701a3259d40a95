import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { apiMock } from './apiMock';
import { advanceTime } from './renderApp';

/** Lets a request, a render and a sheet or screen transition finish. */
export async function settleScreen() {
  for (const milliseconds of [20, 20, 600]) await advanceTime(milliseconds);
}

/** Presses the last match, which is the one in an open sheet if there is one. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await settleScreen();
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleScreen();
}

/** Jest computes no layout, so this sends the event that a scroll to the end would. */
export async function scrollToListEnd() {
  fireEvent(screen.UNSAFE_getAllByType(FlatList).at(-1)!, 'endReached');
  await settleScreen();
}

/** The JSON bodies sent to `url`, oldest first. */
export function getRequestBodies(method: 'post' | 'patch', url: string) {
  return apiMock.history[method]
    .filter((request) => request.url === url)
    .map((request) => JSON.parse(request.data));
}

/** The number of GET requests to `url`. */
export function countRequests(url: string) {
  return apiMock.history.get.filter((request) => request.url === url).length;
}
