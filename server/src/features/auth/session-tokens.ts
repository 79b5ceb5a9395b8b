import { errors as joseErrors, jwtVerify, SignJWT } from 'jose';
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

export async function readToken(secret: string, token: string): Promise<Claims | null> {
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
