export interface Machine {
  id: string;
  name: string;
  serialNumber: string;
  organisationId: string;
  organisationName: string;
}

/** A farm's standing with the machinery platform. */
export type MachineryStatus =
  | { state: 'off' | 'unlinked' }
  | {
      state: 'linked';
      machines: Machine[];
      /** Where to give access to the account's organisations that have not given it yet. */
      connectUrl: string | null;
    };
