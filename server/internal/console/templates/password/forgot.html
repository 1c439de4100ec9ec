{{define "title"}}{{t "password.reset"}}{{end}}

{{define "body"}}{{template "gate" .}}{{end}}

{{define "content"}}
<p class="muted">{{t "password.resetAdvice"}}</p>
<form method="post" action="/console/forgot-password" class="stack">
  {{template "input" field .Form "email" "common.email" | inputMode "email" | autocomplete "username" | required | autofocus}}
  <button class="button primary">{{t "password.sendLink"}}</button>
</form>
<a class="center" href="/console/sign-in">{{t "password.backToSignIn"}}</a>
{{end}}
