import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { json, text } from 'node:stream/consumers';

import { jwtVerify, SignJWT } from 'jose';

import { type HttpService, type JsonResponse, startJsonService } from './network';

const ISSUER = 'https://appleid.apple.com';
const CLIENT_ID = 'com.kotenou.app';
const TEAM_ID = 'DEVTEAM001';
const CLIENT_KEY_ID = 'DEVKEY0001';
const SIGNING_KEY_HEADER = { alg: 'RS256', kid: 'dev-signing-key' };

const signingKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** The body of POST /credentials, which replaces the system's Sign in with Apple sheet. */
export interface AppleIdentity {
  sub: string;
  email: string;
  nonce?: string;
}

export interface AppleServer extends HttpService {
  /** The APPLE_* variables that point kotenou-server at this server. */
  environment: Record<string, string>;
  revokedTokens: string[];
}

export function signIdentityToken(identity: AppleIdentity): Promise<string> {
  return new SignJWT({ ...identity, email_verified: true })
    .setProtectedHeader(SIGNING_KEY_HEADER)
    .setIssuer(ISSUER)
    .setAudience(CLIENT_ID)
    .setIssuedAt()
    .setExpirationTime('10m')
    .sign(signingKeys.privateKey);
}

async function isClientAuthenticated(form: URLSearchParams): Promise<boolean> {
  try {
    const { protectedHeader } = await jwtVerify(
      form.get('client_secret') ?? '',
      clientKeys.publicKey,
      { issuer: TEAM_ID, audience: ISSUER, subject: CLIENT_ID, requiredClaims: ['iat', 'exp'] },
    );
    return protectedHeader.kid === CLIENT_KEY_ID && form.get('client_id') === CLIENT_ID;
  } catch {
    return false;
  }
}

/** Starts a fake of Apple's sign-in REST API, with keys that last for this process. */
export async function startAppleServer(): Promise<AppleServer> {
  const identityTokensByCode = new Map<string, string>();
  const revokedTokens: string[] = [];

  async function createCredential(identity: AppleIdentity): Promise<JsonResponse> {
    const identityToken = await signIdentityToken(identity);
    const authorizationCode = randomUUID();
    identityTokensByCode.set(authorizationCode, identityToken);
    return { status: 200, body: { identityToken, authorizationCode } };
  }

  function exchangeCode(form: URLSearchParams): JsonResponse {
    const code = form.get('code') ?? '';
    const identityToken = identityTokensByCode.get(code);
    if (form.get('grant_type') !== 'authorization_code' || !identityToken) {
      return { status: 400, body: { error: 'invalid_grant' } };
    }
    identityTokensByCode.delete(code);
    return {
      status: 200,
      body: {
        access_token: randomUUID(),
        refresh_token: randomUUID(),
        id_token: identityToken,
        token_type: 'Bearer',
        expires_in: 3600,
      },
    };
  }

  function revokeToken(form: URLSearchParams): JsonResponse {
    const token = form.get('token');
    if (!token) return { status: 400, body: { error: 'invalid_request' } };
    revokedTokens.push(token);
    return { status: 200 };
  }

  const httpService = await startJsonService(async (request) => {
    switch (`${request.method} ${request.url}`) {
      case 'POST /credentials':
        return createCredential((await json(request)) as AppleIdentity);
      case 'GET /auth/keys': {
        const key = signingKeys.publicKey.export({ format: 'jwk' });
        return { status: 200, body: { keys: [{ ...key, ...SIGNING_KEY_HEADER, use: 'sig' }] } };
      }
      case 'POST /auth/token':
      case 'POST /auth/revoke': {
        const form = new URLSearchParams(await text(request));
        if (!(await isClientAuthenticated(form))) {
          return { status: 400, body: { error: 'invalid_client' } };
        }
        return request.url === '/auth/token' ? exchangeCode(form) : revokeToken(form);
      }
      default:
        return { status: 404 };
    }
  });

  return {
    ...httpService,
    revokedTokens,
    environment: {
      APPLE_BASE_URL: httpService.url,
      APPLE_CLIENT_ID: CLIENT_ID,
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: CLIENT_KEY_ID,
      APPLE_PRIVATE_KEY: clientKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    },
  };
}
