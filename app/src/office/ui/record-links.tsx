import { FIRST_LOCATION_NAME, STORAGE } from '@tracking/domain/place-name';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { ReactNode } from 'react';
import classes from './cells.module.css';
import { Link } from './link.tsx';
import { Muted } from './muted.tsx';
import { accountPath, locationPath } from './paths.ts';

type LinkedPlace = Pick<
  AssetWithStatus,
  'accountId' | 'accountName' | 'locationId' | 'locationName'
>;

/** A link in a table or a list of facts, where a page of blue would be noise. */
export function QuietLink({ href, children }: { href: string; children: ReactNode }): ReactNode {
  return (
    <Link href={href} className={classes.quietLink}>
      {children}
    </Link>
  );
}

export function PlaceLinks({ place }: { place: LinkedPlace }): ReactNode {
  const { accountId, accountName, locationId, locationName } = place;
  // The whole name is the link: an uncoloured link beside plain text could not be told from it.
  if (accountId === null) {
    return (
      <QuietLink href={locationPath(locationId)}>
        {STORAGE} {locationName !== STORAGE && <Muted>· {locationName}</Muted>}
      </QuietLink>
    );
  }

  const account = <QuietLink href={accountPath(accountId)}>{accountName}</QuietLink>;
  // Nobody calls a site by the name that it got for want of another.
  if (locationName === FIRST_LOCATION_NAME) return account;
  return (
    <>
      {account}{' '}
      <Muted>
        · <QuietLink href={locationPath(locationId)}>{locationName}</QuietLink>
      </Muted>
    </>
  );
}
