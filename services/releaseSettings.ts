export interface ProcessorSettings {
  url: string;
  publishableKey: string;
}

export interface GooglePaySettings {
  environment: string;
  gateway: string;
  gatewayMerchantId: string;
  countryCode: string;
}

export interface ReleaseSettings {
  apiUrl: string;
  processor: ProcessorSettings;
  googlePay: GooglePaySettings;
}

interface Format {
  pattern: RegExp;
  description: string;
}

const HTTPS_URL: Format = { pattern: /^https:\/\/[^\s/]\S*$/, description: 'an https URL' };
const IDENTIFIER: Format = { pattern: /^\S+$/, description: 'set' };
const ENVIRONMENT: Format = { pattern: /^(TEST|PRODUCTION)$/, description: 'TEST or PRODUCTION' };
const COUNTRY_CODE: Format = { pattern: /^[A-Z]{2}$/, description: 'an ISO 3166-1 alpha-2 code' };

/** Throws if a variable of `.env.example` is missing or malformed. */
export function readReleaseSettings(): ReleaseSettings {
  // Expo inlines a variable only where it is written out as `process.env.EXPO_PUBLIC_*`.
  const variables = {
    API_URL: process.env.EXPO_PUBLIC_API_URL,
    PROCESSOR_URL: process.env.EXPO_PUBLIC_PROCESSOR_URL,
    PROCESSOR_PUBLISHABLE_KEY: process.env.EXPO_PUBLIC_PROCESSOR_PUBLISHABLE_KEY,
    GOOGLE_PAY_ENVIRONMENT: process.env.EXPO_PUBLIC_GOOGLE_PAY_ENVIRONMENT,
    GOOGLE_PAY_GATEWAY: process.env.EXPO_PUBLIC_GOOGLE_PAY_GATEWAY,
    GOOGLE_PAY_GATEWAY_MERCHANT_ID: process.env.EXPO_PUBLIC_GOOGLE_PAY_GATEWAY_MERCHANT_ID,
    GOOGLE_PAY_COUNTRY_CODE: process.env.EXPO_PUBLIC_GOOGLE_PAY_COUNTRY_CODE,
  };

  function readVariable(name: keyof typeof variables, { pattern, description }: Format): string {
    const value = variables[name]?.trim() ?? '';
    if (!pattern.test(value)) {
      throw new Error(`EXPO_PUBLIC_${name} must be ${description}; got "${value}".`);
    }
    return value;
  }

  return {
    apiUrl: readVariable('API_URL', HTTPS_URL),
    processor: {
      url: readVariable('PROCESSOR_URL', HTTPS_URL),
      publishableKey: readVariable('PROCESSOR_PUBLISHABLE_KEY', IDENTIFIER),
    },
    googlePay: {
      environment: readVariable('GOOGLE_PAY_ENVIRONMENT', ENVIRONMENT),
      gateway: readVariable('GOOGLE_PAY_GATEWAY', IDENTIFIER),
      gatewayMerchantId: readVariable('GOOGLE_PAY_GATEWAY_MERCHANT_ID', IDENTIFIER),
      countryCode: readVariable('GOOGLE_PAY_COUNTRY_CODE', COUNTRY_CODE),
    },
  };
}
