import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';

type Factory<Name extends keyof Schemas> = (overrides?: Partial<Schemas[Name]>) => Schemas[Name];

export const createProfile: Factory<'Profile'> = (overrides) => ({
  id: randomUUID(),
  email: 'lea@example.org',
  displayName: 'Léa',
  level: 'intermediate',
  role: 'pointer',
  style: '',
  locale: 'en',
  discoverable: false,
  approxLat: null,
  approxLng: null,
  referralCode: 'LEA12345',
  referralUrl: 'https://api.test/referral/LEA12345',
  referredBy: null,
  createdAt: '2027-01-01T10:00:00Z',
  notificationPreferences: { reminders: true, invitations: true, feedback: true, reminderLeadMin: 60 },
  ...overrides,
});

export const createField: Factory<'Field'> = (overrides) => ({
  id: randomUUID(),
  name: 'Boulodrome du Pharo',
  address: '58 boulevard Charles Livon, Marseille',
  lat: 43.2932,
  lng: 5.3587,
  isApproximate: false,
  source: 'user',
  timeZone: 'Europe/Paris',
  ...overrides,
});

export const createTown: Factory<'Town'> = (overrides) => ({
  id: 2995469,
  name: 'Marseille',
  countryCode: 'FR',
  lat: 43.297,
  lng: 5.3811,
  population: 870731,
  timeZone: 'Europe/Paris',
  ...overrides,
});

export const createPlayer: Factory<'Player'> = (overrides) => ({
  id: randomUUID(),
  displayName: 'Marius',
  level: 'confirmed',
  role: 'shooter',
  style: '',
  approxLat: 43.3,
  approxLng: 5.37,
  friendshipStatus: 'none',
  ...overrides,
});

export const createParticipant: Factory<'Participant'> = (overrides) => ({
  id: randomUUID(),
  profileId: randomUUID(),
  name: 'Marius',
  level: 'confirmed',
  role: 'shooter',
  status: 'reserved',
  isGuest: false,
  isOrganizer: false,
  ...overrides,
});

export const createPermissions: Factory<'GamePermissions'> = (overrides) => ({
  canAddGuest: false,
  canAddPhoto: false,
  canCancel: false,
  canCancelReservation: false,
  canEdit: false,
  canInvite: false,
  canReserve: false,
  canScore: false,
  ...overrides,
});

/** An open public game as a non-participant sees it. It also serves as a GameSummary and a GameCore. */
export const createGame: Factory<'GameDetail'> = (overrides) => {
  const organizerId = randomUUID();
  return {
    id: randomUUID(),
    field: createField(),
    level: 'intermediate',
    localDate: '2037-06-13',
    localTime: '18:00',
    startsAt: '2037-06-13T16:00:00Z',
    maxPlayers: 4,
    spotsLeft: 3,
    state: 'open',
    visibility: 'public',
    version: 1,
    viewerRelation: 'none',
    organizer: { id: organizerId, displayName: 'Marius' },
    playerNames: ['Marius'],
    participants: [createParticipant({ profileId: organizerId, isOrganizer: true })],
    formerParticipants: [],
    invitees: [],
    inviteUrl: null,
    matches: [],
    photos: [],
    permissions: createPermissions({ canReserve: true }),
    ...overrides,
  };
};

export const createInvitation: Factory<'Invitation'> = (overrides) => ({
  id: randomUUID(),
  game: createGame(),
  senderName: 'Marius',
  state: 'pending',
  createdAt: '2027-01-01T10:00:00Z',
  ...overrides,
});

export const createNotification: Factory<'Notification'> = (overrides) => ({
  id: randomUUID(),
  kind: 'player_joined',
  actorId: randomUUID(),
  actorName: 'Marius',
  game: createGame(),
  recap: null,
  isRead: false,
  createdAt: '2027-01-01T10:00:00Z',
  ...overrides,
});
