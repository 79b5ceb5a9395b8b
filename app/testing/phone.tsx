import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { join } from 'node:path';
import type { Person } from '../../server/testing/person.ts';
import { DOUBLE_TAP_MS } from '../src/phone/hooks/use-double-tap-guard.ts';
import { PhoneApp } from '../src/phone/phone-app.tsx';
import { Handset } from './handset.ts';
import { showToCamera } from './stand-ins/camera.ts';

// Despite its name, this loads the app's real route files.
const routes = getMockContext(join(__dirname, '../src/phone/routes'));

/** A handset with the real screens on it, used as a person would use them. */
export class Phone extends Handset {
  async open(): Promise<void> {
    await render(<PhoneApp {...this.app} routes={routes} />);
  }

  /** Renders the app's root again, as a parent such as the preview's frame does. */
  async redraw(): Promise<void> {
    await screen.rerender(<PhoneApp {...this.app} routes={routes} />);
  }

  override async restart(): Promise<void> {
    await screen.unmount();
    await super.restart();
    await this.open();
  }

  async tap(name: string | RegExp): Promise<void> {
    await fireEvent.press(await screen.findByRole('button', { name }));
    await this.catchUp();
  }

  /** Waits long enough that the next tap is not taken for the second of a double tap. */
  async pause(): Promise<void> {
    await this.passTime(DOUBLE_TAP_MS);
  }

  /** iOS calls a tab a button, and adds its position to its name. */
  async openTab(title: string): Promise<void> {
    const name = new RegExp(`^${title}(, tab|$)`);
    await fireEvent.press(await screen.findByRole(/^(tab|button)$/, { name }));
    await this.catchUp();
  }

  async type(label: string, text: string): Promise<void> {
    await fireEvent.changeText(await screen.findByLabelText(label), text);
  }

  /** Opens the date field with this label, and picks a `YYYY-MM-DD` in the system's picker. */
  async pickDate(label: string, date: string): Promise<void> {
    await this.tap(new RegExp(`^${label}:`));
    await waitFor(() => expect(this.world.getState().openDatePicker).not.toBeNull());
    await act(() => this.world.getState().openDatePicker?.onPick(date));
  }

  async follow(link: string): Promise<void> {
    await act(() => router.push(link));
    await this.catchUp();
  }

  async goBack(): Promise<void> {
    await act(() => router.back());
    await this.catchUp();
  }

  /** Taps Save, and waits for the form to close. */
  async saveForm(): Promise<void> {
    await this.tap('Save');
    await this.stopsShowing('Save');
  }

  async stopsShowing(text: string): Promise<void> {
    await waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
  }

  async pullToRefresh(): Promise<void> {
    const control = await waitFor(() => {
      const [first] = screen.container.queryAll(({ type }) => /Refresh/.test(type));
      if (first === undefined) throw new Error('Nothing on the screen can be pulled.');
      return first;
    });
    await fireEvent(control, 'refresh');
    await this.settle();
  }

  /** Holds a sticker in front of the camera, a moment after the last. */
  async showCode(code: string): Promise<void> {
    await waitFor(() => expect(this.world.getState().runningCamera).not.toBeNull());
    this.clock.skip(1);
    await act(() => showToCamera(this.world, code));
    await this.catchUp();
  }

  /** Keeps a sticker in front of the camera for this many seconds. */
  async holdCode(code: string, seconds: number): Promise<void> {
    await this.showCode(code);
    for (let second = 0; second < seconds; second += 1) {
      await this.passTime(1000);
      await this.showCode(code);
    }
  }

  /** Opens the camera with the button of this name, and presses its shutter. */
  async takePhoto(button = 'Add photo'): Promise<void> {
    await this.tap(button);
    await screen.findByRole('button', { name: 'Take photo', busy: false });
    await this.tap('Take photo');
    await this.stopsShowing('Take photo');
  }

  async typeCode(code: string): Promise<void> {
    await this.tap('Type code');
    await this.type('Code on the sticker', code);
    await this.tap('Use code');
  }
}

/** Signed in and on Home, with the company's list downloaded. */
export async function phoneOf(person: Person): Promise<Phone> {
  const phone = new Phone();
  await phone.signIn(person);
  await phone.open();
  return phone;
}

/** Just installed, and on the sign-in screen. */
export async function newPhone(): Promise<Phone> {
  const phone = new Phone();
  await phone.open();
  return phone;
}
