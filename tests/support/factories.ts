import type {
  Destination,
  DestinationSummary,
  Esim,
  EsimPlan,
  Plan,
  PlanTerms,
  StoreInfo,
  User,
} from '../../types/models';

const JAPAN_NAME = { en: 'Japan', de: 'Japan', es: 'Japón', fr: 'Japon', tr: 'Japonya' };
const SECONDS_PER_DAY = 86_400;

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

export function buildToken(remainingDays = 90) {
  const exp = Math.floor(Date.now() / 1000) + remainingDays * SECONDS_PER_DAY;
  return `header.${Buffer.from(JSON.stringify({ exp })).toString('base64url')}.signature`;
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: 'traveller@example.com',
    locale: 'en',
    referralCode: 'K7QF49XW',
    referredBy: null,
    createdAt: '2027-01-01T00:00:00Z',
    deletionRequestedAt: null,
    currency: 'EUR',
    notifyEsimReady: true,
    notifyLowData: true,
    notifyRefund: true,
    ...overrides,
  };
}

export function buildStoreInfo(): StoreInfo {
  return {
    currency: 'EUR',
    supportEmail: 'support@example.com',
    commissionPercent: 10,
    minDepositMinor: 500,
    maxDepositMinor: 50_000,
    refundWindowDays: 14,
  };
}

export function buildDestination(overrides: Partial<Destination> = {}): Destination {
  return {
    id: 'JP',
    kind: 'country',
    name: JAPAN_NAME,
    countryCodes: ['JP'],
    minPriceMinor: 450,
    currency: 'EUR',
    timeZone: 'Asia/Tokyo',
    popularityRank: 1,
    aliases: [],
    installNotice: null,
    ...overrides,
  };
}

export function buildDestinationSummary(
  overrides: Partial<DestinationSummary> = {},
): DestinationSummary {
  return {
    id: 'JP',
    kind: 'country',
    name: JAPAN_NAME,
    countryCount: 1,
    installNotice: null,
    ...overrides,
  };
}

export function buildPlanTerms(overrides: Partial<PlanTerms> = {}): PlanTerms {
  return {
    type: 'package',
    dataMB: 1000,
    fullSpeedMBPerDay: null,
    throttledKbps: null,
    validityDays: 7,
    networks: ['NTT docomo', 'SoftBank'],
    has5G: true,
    allowsHotspot: true,
    apn: null,
    ...overrides,
  };
}

export function buildPlan(overrides: Partial<Plan> = {}): Plan {
  return {
    ...buildPlanTerms(),
    id: 'JP-1GB-7D',
    destinationId: 'JP',
    priceMinor: 450,
    currency: 'EUR',
    topUpCompatible: true,
    isBestValue: false,
    pricePerGBMinor: 450,
    ...overrides,
  };
}

export function buildEsimPlan(overrides: Partial<EsimPlan> = {}): EsimPlan {
  return {
    id: 'esim-plan-1',
    esimId: 'esim-1',
    planId: 'JP-1GB-7D',
    orderId: 'order-1',
    dataMB: 1000,
    usedMB: 0,
    startsAt: null,
    endsAt: null,
    state: 'active',
    terms: buildPlanTerms(),
    ...overrides,
  };
}

/** A ready eSIM that has not connected yet. */
export function buildEsim(overrides: Partial<Esim> = {}): Esim {
  const now = new Date().toISOString();
  return {
    id: 'esim-1',
    userId: 'user-1',
    orderId: 'order-1',
    label: null,
    state: 'ready',
    createdAt: now,
    destination: buildDestinationSummary(),
    iccid: '8981100000000000001',
    smdpAddress: 'smdp.example.com',
    activationCode: 'AB-12',
    qrPayload: 'LPA:1$smdp.example.com$AB-12',
    firstConnectedAt: null,
    expiresAt: null,
    lastSyncedAt: now,
    plans: [buildEsimPlan()],
    currentPlanId: 'esim-plan-1',
    usedTodayMB: 0,
    isThrottled: false,
    resetsAt: null,
    dailyUsage: [],
    forecastDepletionAt: null,
    canTopUp: true,
    canShare: true,
    refundableUntil: null,
    refundAmountMinor: null,
    serverTime: now,
    ...overrides,
  };
}
