import type { ReactNode } from 'react';
import { APP_LINK_PREFIX } from '../../src/services/links';
import { DEFAULT_ACCOUNT_ID } from '../fakes/fakeCloud';
import { expireChangeTokens, removeZone, type ZoneLossCode } from '../fakes/fakeCloudServer';
import type { Preview } from '../preview';

function removeCurrentZone({ state, applyChange }: Preview, code: ZoneLossCode): void {
  removeZone(state.cloudServer, state.cloud.accountId, code);
  applyChange('cloudServer');
}

const EVENTS: Record<string, (preview: Preview) => void> = {
  'Open the Log link': ({ services }) => services.links.emitUrl(`${APP_LINK_PREFIX}log`),
  'Open the Panic link': ({ services }) => services.links.emitUrl(`${APP_LINK_PREFIX}panic`),
  Reconnect: ({ services }) => services.events.emitReconnect(),
  'Switch iCloud account': ({ state: { cloud }, applyChange }) => {
    cloud.accountId = cloud.accountId === DEFAULT_ACCOUNT_ID ? 'account-2' : DEFAULT_ACCOUNT_ID;
    applyChange('cloud');
  },
  'Expire change tokens': ({ state, applyChange }) => {
    expireChangeTokens(state.cloudServer);
    applyChange('cloudServer');
  },
  'Wipe from another device': (preview) => removeCurrentZone(preview, 'zoneNotFound'),
  'Wipe in iCloud settings': (preview) => removeCurrentZone(preview, 'userDeletedZone'),
  'Reset encryption keys': (preview) => removeCurrentZone(preview, 'encryptionKeyReset'),
};

export function EventControls({ preview }: { preview: Preview }): ReactNode {
  return (
    <fieldset>
      <legend>Events</legend>
      {Object.entries(EVENTS).map(([label, emitEvent]) => (
        <button key={label} onClick={() => emitEvent(preview)}>
          {label}
        </button>
      ))}
    </fieldset>
  );
}
