import { sql } from 'kysely';
import type { SchemaChange } from '../db/columns.ts';

// The tables are better-auth's, frozen here, with two settings added to `users` and our `secrets`.
// On both databases its dates are ISO text and its flags 0 or 1.

const ID = 'id text primary key';
const STAMPS = '"createdAt" text not null, "updatedAt" text not null';
const USER = '"userId" text references users (id) on delete cascade';
const CLIENT = '"clientId" text not null references "oauthClient" ("clientId") on delete cascade';

const columns = (type: string) => (names: string) =>
  names
    .split(/\s+/)
    .map((name) => `"${name}" ${type}`)
    .join(', ');
const [text, required, integer] = [columns('text'), columns('text not null'), columns('integer')];

const TOKEN = [
  ID,
  'token text not null unique',
  CLIENT,
  `${USER} not null`,
  '"sessionId" text references session (id) on delete set null',
  required('expiresAt createdAt scopes'),
  text('referenceId authorizationCodeId resources requestedUserInfoClaims revoked confirmation'),
];

const TABLES = {
  users: [
    ID,
    'name text not null, email text not null unique, "emailVerified" integer not null, image text',
    `"notifyAlarms" integer not null default 1, "tempUnit" text not null default 'C'`,
    STAMPS,
  ],
  session: [
    ID,
    'token text not null unique',
    `${USER} not null`,
    required('expiresAt'),
    text('ipAddress userAgent'),
    STAMPS,
  ],
  account: [
    ID,
    `${USER} not null`,
    required('accountId providerId'),
    text('password scope idToken accessToken refreshToken'),
    text('accessTokenExpiresAt refreshTokenExpiresAt'),
    STAMPS,
  ],
  verification: [ID, required('identifier value expiresAt'), STAMPS],
  oauthClient: [
    ID,
    '"clientId" text not null unique',
    USER,
    required('redirectUris'),
    text(`clientSecret clientDiscoveryId subjectType scopes clientCredentialsScopes createdAt
      updatedAt name uri icon contacts tos policy softwareId softwareVersion softwareStatement
      postLogoutRedirectUris backchannelLogoutUri tokenEndpointAuthMethod applicationType jwks
      jwksUri grantTypes responseTypes referenceId metadata`),
    integer(`disabled skipConsent enableEndSession backchannelLogoutSessionRequired requirePKCE
      dpopBoundAccessTokens`),
  ],
  oauthResource: [
    ID,
    'identifier text not null unique, name text not null',
    text('signingAlgorithm signingKeyId allowedScopes customClaims createdAt updatedAt metadata'),
    integer('accessTokenTtl refreshTokenTtl dpopBoundAccessTokensRequired disabled policyVersion'),
  ],
  oauthClientResource: [ID, CLIENT, required('resourceId'), text('metadata createdAt')],
  oauthRefreshToken: [
    ...TOKEN,
    text('rotatedAt rotationReplayResponse rotationReplayExpiresAt authTime'),
  ],
  oauthAccessToken: [
    ...TOKEN,
    '"refreshId" text references "oauthRefreshToken" (id) on delete cascade',
  ],
  oauthConsent: [
    ID,
    CLIENT,
    USER,
    required('scopes'),
    text('referenceId resources requestedUserInfoClaims'),
    STAMPS,
  ],
  oauthClientAssertion: [ID, required('expiresAt')],
  secrets: ['name text primary key, value text not null'],
};

const INDEXES = {
  session: ['userId'],
  account: ['userId'],
  verification: ['identifier'],
  oauthRefreshToken: ['userId', 'sessionId', 'authorizationCodeId'],
  oauthAccessToken: ['userId', 'sessionId', 'authorizationCodeId', 'refreshId'],
};

export const createAccountTables: SchemaChange = async (db) => {
  for (const [table, definitions] of Object.entries(TABLES)) {
    await sql`create table ${sql.id(table)} (${sql.raw(definitions.join(', '))})`.execute(db);
  }
  for (const [table, indexed] of Object.entries(INDEXES)) {
    for (const column of indexed) {
      await db.schema.createIndex(`${table}_${column}`).on(table).column(column).execute();
    }
  }
};
