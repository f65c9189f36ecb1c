import { fork } from 'node:child_process';
import { once } from 'node:events';
import { jest } from '@jest/globals';
import { act, configure, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry, Dimensions, View } from 'react-native';

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

configure({ asyncUtilTimeout: 60_000 });

export async function startServer() {
  const child = fork('test/phone/support/server.ts', { execArgv: ['--import', 'tsx'] });
  const exited = once(child, 'exit');
  const failure = () => exited.then(() => Promise.reject(new Error('The backend has stopped')));
  const reply = async () => (await Promise.race([once(child, 'message'), failure()]))[0];
  return {
    ...(await reply()),
    /** What the server holds for the test farm. */
    stored: (entity) => child.send(entity) && reply(),
    async stop() {
      child.disconnect();
      await exited;
    },
  };
}

/** Runs the phones' entry point, and gives the component that it registered and that component's gate. */
export async function install(serverUrl: string) {
  // Replies from a real server arrive when they will, outside any `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  Dimensions.set({ window: PHONE, screen: PHONE });
  View.prototype.measureInWindow.mockImplementation((report) => report(0, 0, PHONE.width, 48));
  View.prototype.measureLayout.mockImplementation((_parent, report) => report(0, 0, PHONE.width, PHONE.height));
  process.env.EXPO_PUBLIC_SERVER_URL = serverUrl;
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../../index');
  const Main = register.mock.calls.find(([name]) => name === 'main')[1]();
  await renderAsync(<Main />);
  const [{ props }] = screen.UNSAFE_root.findAll((node) => node.props.gate);
  await screen.unmountAsync();
  return { Main, gate: props.gate };
}

/** The native views of one type, such as `Polygon`. */
export const drawn = (type: string) => screen.UNSAFE_root.findAll((node) => node.type === type);

/** No layout runs here, so every view that waits for its size is given the phone's. */
export const layOut = () =>
  act(async () => {
    for (const { props } of drawn('View'))
      props.onLayout?.({ persist() {}, nativeEvent: { layout: { x: 0, y: 0, ...PHONE } } });
  });

export async function press(label: string | RegExp) {
  const found = await screen.findAllByText(label);
  await fireEventAsync.press(found.at(-1));
}

export const type = async (label: string, text: string) =>
  fireEventAsync.changeText((await screen.findAllByLabelText(label)).at(-1), text);

export async function signIn(email: string, password: string) {
  await type('Email', email);
  await type('Password', password);
  await press('Sign in');
}

/** Words outside a Text. A browser draws them; a phone does not. */
export function strayText(node = { children: [screen.toJSON()].flat() }): string[] {
  if (node.type === 'Text') return [];
  return (node.children ?? []).flatMap((child) => (typeof child === 'string' ? child : strayText(child)));
}
