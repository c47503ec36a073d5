import type { ReactElement } from 'react';
import { LinkButton } from '@/components/ui/LinkButton';
import { Notice } from '@/components/ui/Notice';
import { useConfirm } from '@/context/dialogs';
import { useClient } from '@/context/session';
import { useToast } from '@/context/toasts';
import { exportFileName } from '@/core/export/fileName';
import { resultsCsv } from '@/core/export/results';
import { countOf } from '@/core/text/phrases';
import { runJob } from '@/core/utils/job';
import { shareFile } from '@/device/files';
import { SHARE_FAILED } from '@/sync/api/failure';
import type { AsItWas } from '@/sync/notices';
import { Card } from './Card';

export function AsItWasCard({ kept }: { kept: AsItWas }): ReactElement {
  const client = useClient();
  const confirm = useConfirm();
  const toast = useToast();

  async function share(tryoutId: string): Promise<void> {
    const view = await client.openAsItWas(kept);
    const setup = view.setup(tryoutId)!;
    const text = await runJob(view.read(resultsCsv, setup, 'draft'), () => {});
    await shareFile(`Before restore-${exportFileName(view.league()!.name, setup.tryout)}`, text);
  }

  async function discard(): Promise<void> {
    const title = 'Discard the results as they were?';
    const message = 'This cannot be undone. Export first to keep a record.';
    if (await confirm({ title, message, confirmLabel: 'Discard', danger: true }))
      await client.dropAsItWas(kept);
  }

  return (
    <Card
      title="Not back on the server"
      icon="download"
      place={kept.leagueName}
      lines={kept.tryouts.map(
        ({ name, count, coaches }) =>
          `${name}: ${countOf(count, 'entry', 'entries')} by ${coaches.join(', ')}`,
      )}
      actions={
        <>
          {kept.tryouts.map(({ id, name }) => (
            <LinkButton
              key={id}
              title={`Export ${name}`}
              icon="download"
              onPress={() => share(id).catch(() => toast(SHARE_FAILED, 'error'))}
            />
          ))}
          <LinkButton title="Discard" color="ink" onPress={discard} />
        </>
      }
    >
      <Notice plain>
        The server was restored from a backup. These ratings, notes and check-ins come back when
        their coaches open the app. If a phone is gone, or you have removed its coach, export the
        Draft sheet as it was.
      </Notice>
    </Card>
  );
}
