import type { FormOptions } from './form-element';

/** What a browser's password manager looks for, fills in and submits. */
export function FormElement({ onSubmit, account, children }: FormOptions) {
  return (
    <form
      noValidate
      style={{ display: 'contents' }}
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit();
      }}
    >
      {account && <input hidden readOnly autoComplete="username" value={account} />}
      {children}
      <button hidden type="submit" />
    </form>
  );
}
