import { writeToken } from '@tallyshift/core';
import { useQuery } from '@tanstack/react-query';
import { tapSeedOf } from '@/lib/clock/tap-seed';
import { randomHex } from '@/lib/random-hex';
import { publicKeyOf, signText } from '@/lib/tap-signature';
import { useServices } from './use-services';
import { useMember } from './use-standing';

const RETRY_MS = 5_000;

export function useTapKey() {
  const { api, now, storage } = useServices();
  const { company, staff } = useMember();
  const readSeed = () => tapSeedOf(storage.secret, staff.id);

  // A query, so that it repeats whenever the clock is opened: that revives a key which a sixth
  // device retired. Deriving the public key also builds the tables that make signing quick.
  const enrolment = useQuery({
    queryKey: ['tap-key', staff.id],
    queryFn: async () => api.enrolKey({ body: { publicKey: publicKeyOf(await readSeed()) } }),
    refetchInterval: ({ state }) => !state.data && RETRY_MS,
  });

  return {
    neverEnrolled: !enrolment.data && enrolment.errorUpdateCount > 0,
    /** Needs no network. */
    async signToken() {
      const seed = await readSeed();
      const ts = Math.floor(now() / 1000);
      return writeToken(
        { companyId: company.id, staffId: staff.id, nonce: randomHex(8), ts },
        (text) => signText(text, seed),
      );
    },
  };
}
