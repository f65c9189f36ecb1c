export const stageLooks = {
  observation: { icon: 'eye-outline', tone: 'orange' },
  recommendation: { icon: 'bulb-outline', tone: 'violet' },
  work_order: { icon: 'clipboard-outline', tone: 'teal' },
  actual: { icon: 'checkmark-done-outline', tone: 'success' },
} as const;

export const statusTones = { draft: 'neutral', todo: 'info', done: 'success', cancelled: 'error' } as const;
