/** The devices on the side-by-side page, by the name of their frame. */
export const PANES = {
  phone: { user: 'Ana', title: 'Ana’s phone', hint: 'Press “Hold near recorder”.' },
  recorder: { user: 'Olivia', title: 'The recorder at the door', hint: 'It answers her tap.' },
  owner: { user: 'Olivia', title: 'Olivia, the owner', hint: 'She sees Ana come in.' },
};

export type PaneName = keyof typeof PANES;

export const isPane = (name: string): name is PaneName => Object.hasOwn(PANES, name);
