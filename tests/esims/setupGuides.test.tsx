import { fireEvent, screen } from '@testing-library/react-native';

import type { DeviceInfo } from '../../services/types';
import { arrivalChecklistSlice } from '../../store/arrivalChecklist';
import { signedOut } from '../../store/session';
import { mockEsims } from '../support/esimFactories';
import { buildEsim, buildEsimPlan, buildPlanTerms } from '../support/factories';
import { advanceTime, renderApp } from '../support/renderApp';
import { createTestServices } from '../support/services';

describe('install help', () => {
  function openHelp(family: DeviceInfo['family']) {
    const getDeviceInfo = async () => ({ model: 'Phone', family, esimCapable: 'yes' as const });
    const device = { ...createTestServices().device, getDeviceInfo };
    return renderApp({ path: 'install-help', services: { device } });
  }

  test.each([
    ['iphone', 'iPhone', /Cellular › your eSIM › Data Roaming/],
    ['pixel', 'Pixel', /SIMs › your eSIM › Roaming/],
    ['samsung', 'Samsung', /Mobile networks › Data roaming › your eSIM/],
    ['other', 'Pixel', /search Settings for “eSIM”/],
  ] as const)('on a phone of family %s opens with %s', async (family, name, expectedText) => {
    await openHelp(family);
    expect(screen.getAllByRole('tab')[0]).toHaveTextContent(name);
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('shows the steps of another phone on request', async () => {
    await openHelp('iphone');
    fireEvent.press(screen.getByRole('tab', { name: 'Samsung' }));
    expect(screen.getByText(/SIM manager › Add eSIM/)).toBeVisible();
  });
});

describe('arrival checklist', () => {
  function openChecklist() {
    return renderApp({ path: 'arrival?esimId=esim-1', isSignedIn: true });
  }

  function getRoamingStep() {
    return screen.getByRole('checkbox', { name: /Turn roaming on for the eSIM/ });
  }

  async function toggleRoamingStep() {
    fireEvent.press(getRoamingStep());
    await advanceTime(100);
  }

  test('keeps a checked step across a restart', async () => {
    const { restartApp } = await openChecklist();
    await toggleRoamingStep();
    await restartApp();
    expect(getRoamingStep()).toBeChecked();
  });

  test('a second tap unchecks a step', async () => {
    await openChecklist();
    await toggleRoamingStep();
    await toggleRoamingStep();
    expect(screen.getByText('0 of 5 done')).toBeVisible();
  });

  test('each eSIM has its own checked steps', async () => {
    const { restartApp } = await openChecklist();
    await toggleRoamingStep();
    await restartApp('arrival?esimId=esim-2');
    expect(getRoamingStep()).not.toBeChecked();
  });

  test('signing out clears the checked steps', () => {
    const state = arrivalChecklistSlice.reducer(
      { checkedStepsById: { 'esim-1': ['line'] } },
      signedOut(),
    );
    expect(state.checkedStepsById).toEqual({});
  });

  test.each([
    ['globaldata', 'globaldata'],
    [null, 'This plan sets it automatically. Leave it as it is.'],
  ])('for the APN %s shows "%s"', async (apn, expectedText) => {
    mockEsims(buildEsim({ plans: [buildEsimPlan({ terms: buildPlanTerms({ apn }) })] }));
    await openChecklist();
    expect(screen.getByText(expectedText)).toBeVisible();
  });
});
