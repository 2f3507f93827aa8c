const HEX_RADIX = 16;
const COUNTER_DIGIT_COUNT = 4;
const IDS_PER_PREFIX = HEX_RADIX ** COUNTER_DIGIT_COUNT;

/**
 * Returns a generator of UUIDs whose last four digits are a counter; 106 bits stay random. One save
 * can need 29,200 ids, and each call of `generateRandomUuid` crosses into native code.
 */
export function createIdGenerator(generateRandomUuid: () => string): () => string {
  let prefix = '';
  let counter = IDS_PER_PREFIX;

  return () => {
    if (counter === IDS_PER_PREFIX) {
      prefix = generateRandomUuid().slice(0, -COUNTER_DIGIT_COUNT);
      counter = 0;
    }
    const suffix = counter.toString(HEX_RADIX).padStart(COUNTER_DIGIT_COUNT, '0');
    counter += 1;
    return prefix + suffix;
  };
}
