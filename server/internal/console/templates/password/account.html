{{define "title"}}{{t "layout.account"}}{{end}}

{{define "subtitle"}}{{.Member.Name}} · {{.Member.Email}}{{end}}

{{define "content"}}
<div class="columns even">
  <form method="post" action="/console/account" class="card form">
    <h2>{{t "password.change"}}</h2>
    <input type="text" autocomplete="username" value="{{.Member.Email}}" hidden>
    {{template "input" field .Form "currentPassword" "password.current" | type "password" | autocomplete "current-password" | required}}
    {{template "newPasswordFields" .}}
    <div class="row"><button class="button primary">{{t "password.change"}}</button></div>
  </form>
  <form method="post" action="/console/account/digest" class="card form">
    <h2>{{t "password.digestTitle"}}</h2>
    {{template "checkbox" field .Form "digest" "password.digest" | hint (t "password.digestHint")}}
    <div class="row"><button class="button">{{t "common.save"}}</button></div>
  </form>
</div>
{{end}}
