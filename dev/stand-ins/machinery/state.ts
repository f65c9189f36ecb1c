export const CLIENT = { id: 'fieldfare-dev', secret: 'simulator-secret' };
export const ORGANISATION = { id: '4100', name: 'Wattle Creek Farming' };

export const equipment = [
  { principalId: 7001, name: 'Row-crop tractor', serialNumber: 'SIM0007001', telematicsCapable: true },
  { principalId: 7002, name: 'Self-propelled sprayer', serialNumber: 'SIM0007002', telematicsCapable: true },
  { principalId: 7003, name: 'Yard loader', serialNumber: 'SIM0007003', telematicsCapable: false },
  { principalId: 7004, name: 'Seeding tractor', serialNumber: 'SIM0007004', telematicsCapable: true },
  { principalId: 7005, name: 'Spreader truck', serialNumber: 'SIM0007005', telematicsCapable: true },
];

/** Makes the next requests that match `route`, such as `PUT /platform/files`, fail. */
interface Fault {
  route: RegExp;
  status: number;
  times: number;
  headers?: Record<string, string>;
  /** The request is carried out, and only its reply is lost. */
  afterWork?: boolean;
}

export const freshState = () => ({
  connected: false,
  tokenSeconds: 12 * 3600,
  codes: new Set<string>(),
  issued: [] as string[],
  /** Tokens are good until revoked, so a link made in development outlasts a restart. */
  revoked: new Set<string>(),
  files: [] as { id: string; name: string; bytes?: Buffer }[],
  transfers: [] as { id: string; fileId: string; machineId: string; status: string }[],
  /** What a transfer becomes once it has been asked after. */
  outcome: 'WDT_AVAILABLE_TO_DISPLAY',
  /** Replaces the simulator's own address in the links that it gives. */
  linkOrigin: null as string | null,
  faults: [] as Fault[],
  requests: [] as string[],
});

export type SimulatorState = ReturnType<typeof freshState>;
