import { errors as joseErrors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { deriveKey } from '../../keys.ts';

const ALGORITHM = 'HS256';

interface Claims {
  authUserId: string;
  sessionId: string;
}

/** The token has no expiry of its own. Its session row decides how long it lasts. */
export async function signToken(secret: string, claims: Claims): Promise<string> {
  return new SignJWT({ sub: claims.authUserId, jti: claims.sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .sign(deriveKey(secret, 'sessions'));
}

// Only the signature check is cached. Whether the session is still valid is read on each request.
const verified = new LRUCache<string, Claims>({ max: 10_000 });

export async function readToken(secret: string, token: string): Promise<Claims | null> {
  const key = `${secret} ${token}`;
  const claims = verified.get(key) ?? (await verifyToken(secret, token));
  if (claims !== null) verified.set(key, claims);
  return claims;
}

async function verifyToken(secret: string, token: string): Promise<Claims | null> {
  try {
    const { payload } = await jwtVerify<{ sub: string; jti: string }>(
      token,
      deriveKey(secret, 'sessions'),
      { algorithms: [ALGORITHM], requiredClaims: ['sub', 'jti'] },
    );
    return { authUserId: payload.sub, sessionId: payload.jti };
  } catch (error) {
    if (error instanceof joseErrors.JOSEError) return null;
    throw error;
  }
}
