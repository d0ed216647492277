<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Casita property console</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="console.css" />
    <script type="module" src="console.js"></script>
  </head>
  <body>
    <header>
      <div>
        <p class="overline">Development stand-in</p>
        <h1>Property console</h1>
      </div>
      <label>Unit <select id="unit"></select></label>
    </header>
    <p id="error" role="alert" hidden></p>
    <main>
      <div>
        <section>
          <h2>Hub and devices</h2>
          <div id="hardware"></div>
        </section>
        <section>
          <h2>Residents</h2>
          <div id="residents"></div>
          <form id="invitation-form">
            <input name="displayName" aria-label="Name" placeholder="Name" required />
            <input name="email" type="email" aria-label="E-mail" placeholder="E-mail" required />
            <select name="language" aria-label="Language">
              <option value="en">English</option>
              <option value="es">Español</option>
            </select>
            <button type="submit">Invite</button>
          </form>
        </section>
      </div>
      <div>
        <section>
          <h2>Simulated phone</h2>
          <div id="phone" class="controls"></div>
        </section>
        <section>
          <h2>Support</h2>
          <select id="ticket" aria-label="Ticket"></select>
          <div id="thread"></div>
          <form id="reply-form">
            <input name="body" aria-label="Reply" placeholder="Reply as the agent" required />
            <button type="submit">Send reply</button>
          </form>
        </section>
        <section>
          <h2>Mailbox</h2>
          <div id="mailbox"></div>
        </section>
        <section>
          <h2>Pushes</h2>
          <div id="pushes"></div>
        </section>
      </div>
    </main>
  </body>
</html>
