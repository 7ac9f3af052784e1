// The steps for each way of sending to a feed address. `key` is null unless it was just issued.

function requestSteps({ address, key }, action) {
  return [
    {
      text: `Add the action ${action}. Set its method to POST and paste the address.`,
      copies: [{ name: "Address", text: address }],
    },
    {
      text: "Add a header named Authorization, with your key as its value.",
      copies: [
        { name: "Header name", text: "Authorization" },
        { name: "Key", text: key && `Bearer ${key}` },
      ],
    },
  ];
}

export const FEED_GUIDES = {
  iphone: {
    label: "iPhone",
    steps: (feed) => [
      {
        text: "In Shortcuts, open Automation, tap + and choose Wallet (Transaction on older iPhones). Pick this card and Run Immediately.",
      },
      ...requestSteps(feed, "Get Contents of URL"),
      {
        text: "Set Request Body to JSON and add two text fields, amount and merchant. Fill each from Shortcut Input: Amount and Merchant.",
      },
      { text: "Pay with your phone. The purchase shows as pending until a statement confirms it." },
    ],
  },
  android: {
    label: "Android",
    steps: (feed) => [
      {
        text: "In Tasker, make a profile for the Notification event of your wallet or bank app. Google Wallet puts the shop in the title and the amount in the text.",
      },
      {
        text: "Add the action Simple Match/Regex on %evtprm3 to pick out the amount.",
        copies: [{ name: "Pattern", text: "(?<amount>\\d[\\d.,]*)" }],
      },
      ...requestSteps(feed, "HTTP Request"),
      {
        text: "Add a second header for the content type, and paste the body.",
        copies: [
          { name: "Second header", text: "Content-Type:application/json" },
          { name: "Body", text: '{"amount": "%amount", "merchant": "%evtprm2"}' },
        ],
      },
    ],
  },
  script: {
    label: "Script",
    steps: ({ address, key }) => {
      const curl = `curl -H "Authorization: Bearer ${key ?? "$FEED_KEY"}" ${address}`;
      return [
        {
          text: "Send a whole statement on a schedule. Rows that are already here are skipped.",
          copies: [{ name: "Statement command", text: `${curl} --data-binary @statement.ofx` }],
        },
        {
          text: "Or send one purchase at a time.",
          copies: [
            {
              name: "Purchase command",
              text: `${curl} --json '{"amount": -4.5, "merchant": "Corner Cafe"}'`,
            },
          ],
        },
      ];
    },
  },
};
