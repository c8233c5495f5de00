import type { ReactElement } from "react";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Section } from "@/components/common/Section";
import type { FakeServices } from "@/dev/fakes/createFakeServices";
import { downloadFile, openHtmlPage } from "@/dev/preview/browserDialogs";
import { IS_BROWSER } from "@/dev/preview/isBrowser";

const EXCERPT_LENGTH = 400;

interface Output {
  title: string;
  text: string;
  openInBrowser?: () => void;
}

function listOutputs({ mailer, files, printer, links }: FakeServices): Output[] {
  return [
    ...mailer.composedMails.map(({ recipients, subject, body, attachment }) => ({
      title: `Mail: ${subject}`,
      text: `To: ${recipients.join(", ") || "no recipient"}\n${body}\n\n${attachment.name}\n${attachment.text}`,
      openInBrowser: () => downloadFile(attachment),
    })),
    ...files.sharedFiles.map((file) => ({
      title: `Shared file: ${file.name}`,
      text: file.text,
      openInBrowser: () => downloadFile(file),
    })),
    ...printer.printedPages.map(({ html, pdfFileName }) => ({
      title: pdfFileName === null ? "Printed page" : `Shared PDF: ${pdfFileName}`,
      text: `${html.length} characters of HTML`,
      openInBrowser: () => openHtmlPage(html),
    })),
    ...links.openedUrls.map((url) => ({ title: "Opened link", text: url })),
  ];
}

export function OutputList({ services }: { services: FakeServices }): ReactElement {
  const outputs = listOutputs(services);
  return (
    <Section title={`Mail, files, pages and links (${outputs.length})`}>
      {outputs.map(({ title, text, openInBrowser }, index) => (
        <Card key={index}>
          <AppText weight="semibold">{title}</AppText>
          <AppText variant="caption" selectable>
            {text.slice(0, EXCERPT_LENGTH)}
          </AppText>
          {IS_BROWSER && openInBrowser && (
            <Button variant="text" label="Open" className="self-start" onPress={openInBrowser} />
          )}
        </Card>
      ))}
    </Section>
  );
}
