import type {ReactElement} from 'react';
import {TEST_LOGINS, TEST_PASSWORD} from '../seed/test-logins';

export function Logins(): ReactElement {
  return (
    <section>
      <h2>Test logins</h2>
      <table>
        <tbody>
          {TEST_LOGINS.map(({label, email, hasSeason}) => (
            <tr key={email}>
              <th scope="row">{label}</th>
              <td>
                <code>{email}</code>
              </td>
              <td className="hint">{hasSeason && 'has records'}</td>
            </tr>
          ))}
          <tr>
            <th scope="row">Password</th>
            <td>
              <code>{TEST_PASSWORD}</code>
            </td>
          </tr>
        </tbody>
      </table>
    </section>
  );
}
